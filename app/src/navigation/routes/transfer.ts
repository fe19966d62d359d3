import { ImportScreen } from '../../screens/transfer/ImportScreen';
import type { ScreenTable } from '../screenTable';

export type TransferRoutes = {
  Import: undefined;
};

export const transferScreens: ScreenTable<TransferRoutes> = {
  Import: { component: ImportScreen, coversTabs: true },
};
