import { ClientDetailScreen } from '../../screens/coach/ClientDetailScreen';
import { ClientProfileScreen } from '../../screens/coach/ClientProfileScreen';
import type { ScreenTable } from '../screenTable';

/** All of these show the open client, so call `openClient` first. */
export type CoachRoutes = {
  ClientDetail: undefined;
  ClientProfile: undefined;
};

export const coachScreens: ScreenTable<CoachRoutes> = {
  ClientDetail: { component: ClientDetailScreen },
  ClientProfile: { component: ClientProfileScreen },
};
