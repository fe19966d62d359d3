import type { ScreenTable } from '../screenTable';

export type CommunityRoutes = {
  Community: undefined;
};

export const communityScreens: ScreenTable<CommunityRoutes> = {
  Community: { component: () => null }, // SLOT
};
