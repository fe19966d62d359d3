import { CommunityScreen } from '../../screens/community/CommunityScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import type { ScreenTable } from '../screenTable';

export type CommunityRoutes = {
  Community: undefined;
  Post: { postId: string };
};

export const communityScreens: ScreenTable<CommunityRoutes> = {
  Community: { component: CommunityScreen, coversTabs: true },
  Post: { component: PostScreen, coversTabs: true },
};
