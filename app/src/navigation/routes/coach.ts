import type { PlanContent } from '@coachfit/core';
import { ClientDetailScreen } from '../../screens/coach/ClientDetailScreen';
import { ClientProfileScreen } from '../../screens/coach/ClientProfileScreen';
import { PlanBuilderScreen } from '../../screens/coach/PlanBuilderScreen';
import type { ScreenTable } from '../screenTable';

/** All of these show the open client, so call `openClient` first. */
export type CoachRoutes = {
  ClientDetail: undefined;
  ClientProfile: undefined;
  PlanBuilder: { planId: string; content: PlanContent };
};

export const coachScreens: ScreenTable<CoachRoutes> = {
  ClientDetail: { component: ClientDetailScreen },
  ClientProfile: { component: ClientProfileScreen },
  PlanBuilder: { component: PlanBuilderScreen },
};
