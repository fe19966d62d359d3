import { HOUR_MS, MINUTE_MS } from '@coachfit/core';
import type { Area } from '../area';
import { emptyLog } from '../db/sqliteLog';
import { deleteAccount, eraseDeletedMembers } from './deletion';

export const account: Area = {
  routes(api, context) {
    api.delete('/me', { config: { access: 'member' } }, async ({ member }, reply) => {
      await deleteAccount(context, member);
      return reply.code(204).send();
    });
  },
  jobs: [
    { name: 'eraseDeletedMembers', everyMs: MINUTE_MS, run: eraseDeletedMembers },
    { name: 'emptySqliteLog', everyMs: HOUR_MS, run: emptyLog },
  ],
};
