import type { Area } from '../area';
import { seedCommunity } from './demo';
import { communityRoutes } from './routes';

export const community: Area = {
  routes: communityRoutes,
  /** Other members stop seeing a deleted member's words at once, ahead of the erasure. */
  async onMemberLeaving(_context, tx, { member, reason }) {
    if (reason !== 'accountDeleted') return;
    await tx.deleteFrom('posts').where('authorId', '=', member.id).execute();
    await tx.deleteFrom('comments').where('authorId', '=', member.id).execute();
  },
  seedDemo: seedCommunity,
};
