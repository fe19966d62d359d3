import type { Context } from '../context';
import type { Db } from '../db/database';
import { openCredentials } from './credentials';
import { findProvider } from './providers';
import { backOff } from './retries';
import type { DevicesTables } from './tables';

type Revocation = DevicesTables['deviceRevocations'];

/** About three days of tries, after which the tokens are forgotten anyway. */
const MAX_FAILURES = 20;
const PER_ROUND = 20;

export async function queueRevocation(
  context: Context,
  tx: Db,
  { id, source, accountKey, credentials }: Omit<Revocation, 'dueAt' | 'failures'>,
): Promise<void> {
  const dueAt = context.now().toISOString();
  await tx
    .insertInto('deviceRevocations')
    .values({ id, source, accountKey, credentials, dueAt, failures: 0 })
    .execute();
}

async function revoke(context: Context, { source, accountKey, credentials }: Revocation) {
  // Providers end access for the whole account, which would break a link made since.
  const relinked = await context.db
    .selectFrom('deviceGrants')
    .select('id')
    .where('accountKey', '=', accountKey)
    .executeTakeFirst();
  if (relinked) return;
  await findProvider(context, source)?.revoke(await openCredentials(context.keys, credentials));
}

export async function revokeDueAccess(context: Context): Promise<void> {
  const { db } = context;
  const due = await db
    .selectFrom('deviceRevocations')
    .selectAll()
    .where('dueAt', '<=', context.now().toISOString())
    .orderBy('dueAt')
    .limit(PER_ROUND)
    .execute();
  for (const revocation of due) {
    const retry = await revoke(context, revocation).catch(error =>
      backOff(context, revocation, error),
    );
    if (retry && retry.failures < MAX_FAILURES) {
      await db
        .updateTable('deviceRevocations')
        .set(retry)
        .where('id', '=', revocation.id)
        .execute();
    } else {
      await db.deleteFrom('deviceRevocations').where('id', '=', revocation.id).execute();
    }
  }
}
