import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenTable } from '../screenTable';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: { component: SettingsScreen, coversTabs: true },
};
