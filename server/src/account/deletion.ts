import { removeMember } from '../auth/enrolment';
import { liveMembers, type Member } from '../auth/members';
import { noteDeletion } from '../backup/folder';
import type { Context } from '../context';
import { emptyLog } from '../db/sqliteLog';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';

/** Ends the member's access now. `eraseDeletedMembers` removes their data a moment later. */
export const deleteAccount = (context: Context, member: Member): Promise<void> =>
  inTransaction(context.db, async tx => {
    const patient = await liveMembers(tx)
      .select('id')
      .where('coachId', '=', member.id)
      .limit(1)
      .executeTakeFirst();
    if (patient) {
      throw new Refusal(
        409,
        'This coach still has patients. Ask whoever runs your program to hand them over to another coach first.',
      );
    }
    await removeMember(context, { member, reason: 'accountDeleted' }, tx);
  });

/** Every personal table hangs from the member's row, so deleting it takes them all. */
export async function eraseDeletedMembers(context: Context): Promise<void> {
  const { db } = context;
  const deleted = await db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is not', null)
    .execute();
  // One at a time, so that other members' requests get a turn between five-year histories.
  for (const { id } of deleted) {
    await noteDeletion(context, id);
    await db.deleteFrom('users').where('id', '=', id).execute();
  }
  if (deleted.length > 0) await emptyLog(context);
}
