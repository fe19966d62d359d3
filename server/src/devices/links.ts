import { randomUUID } from 'node:crypto';
import type { DeviceLink, DeviceSource, ProviderSource } from '@coachfit/core';
import { findMember } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inTransaction } from '../db/transactions';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';
import { accountKeyOf, sealCredentials } from './credentials';
import type { Credentials } from './providers/provider';
import { queueRevocation } from './revocations';

export interface LinkOf<Source extends DeviceSource = DeviceSource> {
  patientId: string;
  source: Source;
}

/** Changes the record that the phone and the coach see. */
export async function setLinkStatus(
  context: Context,
  db: Db,
  { patientId, source }: LinkOf,
  change: Pick<DeviceLink, 'status'> & Partial<Pick<DeviceLink, 'lastSyncAt'>>,
): Promise<void> {
  const [link] = await readRecords(db, patientId, 'deviceLink', [source]);
  if (!link && change.status !== 'linked') return;
  const data = { ...link, source, ...change };
  await writeRecords(context, patientId, [{ type: 'deviceLink', id: source, data }], db);
}

/** Forgets the tokens and any link under way, and has the access ended at the provider. */
export async function dropGrant(
  context: Context,
  tx: Db,
  { patientId, source }: LinkOf<ProviderSource>,
): Promise<void> {
  await tx
    .deleteFrom('deviceLinkAttempts')
    .where(eb => eb.and({ patientId, source }))
    .execute();
  const grant = await tx
    .deleteFrom('deviceGrants')
    .where(eb => eb.and({ patientId, source }))
    .returningAll()
    .executeTakeFirst();
  if (grant) await queueRevocation(context, tx, grant);
}

/** Links a provider account, in place of any before it. Gives the member, unless they have left. */
export async function saveGrant(
  context: Context,
  link: LinkOf<ProviderSource>,
  credentials: Credentials,
) {
  const { patientId, source } = link;
  const now = context.now().toISOString();
  const access = {
    id: randomUUID(),
    source,
    accountKey: accountKeyOf(context.keys, source, credentials.accountId),
    credentials: await sealCredentials(context.keys, credentials),
  };
  return inTransaction(context.db, async tx => {
    await lockPatient(tx, patientId);
    const member = await findMember(tx, patientId);
    if (!member) {
      await queueRevocation(context, tx, access);
      return undefined;
    }
    await dropGrant(context, tx, link);
    const progress = { dueAt: now, leasedUntil: now, failures: 0, prompts: 0, isSubscribed: false };
    await tx
      .insertInto('deviceGrants')
      .values({ ...access, ...progress, patientId })
      .execute();
    await setLinkStatus(context, tx, link, { status: 'linked', lastSyncAt: null });
    return member;
  });
}

/** Readings already stored stay. A sync in flight finds its grant gone, and stores nothing. */
export const unlink = (context: Context, { patientId, source }: LinkOf, db = context.db) =>
  inTransaction(db, async tx => {
    await lockPatient(tx, patientId);
    if (source !== 'health_store') await dropGrant(context, tx, { patientId, source });
    await setLinkStatus(context, tx, { patientId, source }, { status: 'revoked' });
  });
