import type { ScreenTable } from '../screenTable';

export type TransferRoutes = {
  Import: undefined;
};

export const transferScreens: ScreenTable<TransferRoutes> = {
  Import: { component: () => null }, // SLOT
};
