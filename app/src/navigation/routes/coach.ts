import type { ScreenTable } from '../screenTable';

export type CoachRoutes = {
  ClientDetail: undefined;
};

export const coachScreens: ScreenTable<CoachRoutes> = {
  ClientDetail: { component: () => null }, // SLOT
};
