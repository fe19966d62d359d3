import type { ScreenTable } from '../screenTable';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: { component: () => null }, // SLOT
};
