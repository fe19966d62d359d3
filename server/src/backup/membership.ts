import { randomUUID } from 'node:crypto';
import { chunk } from '@coachfit/core';
import { removeMember } from '../auth/enrolment';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';

// A restore turns back records, but not who may see them.

type Membership = Awaited<ReturnType<typeof readMembership>>;

/** An epoch's first part stays with a database through restores of its own backups. */
const originOf = (epoch: string) => epoch.split('_')[0];

export async function readMembership(db: Db) {
  const { epoch } = await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow();
  return {
    origin: originOf(epoch),
    // Coaches come first, since patients refer to them.
    members: await db.selectFrom('users').selectAll().orderBy('role').execute(),
    sessions: await db.selectFrom('sessions').selectAll().execute(),
  };
}

async function putBack(tx: Db, { members, sessions }: Membership): Promise<void> {
  // An address may have passed from one member to another.
  await tx
    .updateTable('users')
    .set(({ ref }) => ({ email: ref('id') }))
    .execute();
  for (const member of members) {
    await tx
      .insertInto('users')
      .values(member)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          ...member,
          revision: ref('users.revision'),
        })),
      )
      .execute();
  }
  await tx.deleteFrom('sessions').execute();
  for (const some of chunk(sessions, ROWS_PER_STATEMENT)) {
    await tx.insertInto('sessions').values(some).execute();
  }
}

/**
 * Takes out again those who have left since the backup, and starts a new sync epoch. Where the
 * backup came from the database that it replaces, that database's members and sessions stand.
 */
export async function catchUpMembership(
  context: Context,
  tx: Db,
  replaced: Membership,
  deletedIds: Set<string>,
): Promise<void> {
  const restored = await readMembership(tx);
  const isSameDatabase = restored.origin === replaced.origin;
  const latest = new Map(replaced.members.map(member => [member.id, member]));

  for (const member of restored.members) {
    const since = latest.get(member.id);
    if (deletedIds.has(member.id) || since?.deletedAt || (isSameDatabase && !since)) {
      await removeMember(context, { member, reason: 'accountDeleted' }, tx);
    } else if (isSameDatabase && since?.endedAt && !member.endedAt) {
      await removeMember(context, { member, reason: 'enrolmentEnded' }, tx);
    }
  }
  if (isSameDatabase) await putBack(tx, replaced);
  // A code in the backup may have been used since.
  await tx.deleteFrom('signInStates').execute();
  const epoch = isSameDatabase ? `${restored.origin}_${randomUUID()}` : randomUUID();
  await tx.updateTable('syncEpoch').set({ epoch }).execute();
}
