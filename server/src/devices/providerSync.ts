import {
  dayAt,
  deviceReadingIds,
  deviceWrites,
  MINUTE_MS,
  PROVIDER_SOURCES,
  type DeviceSeries,
  type ProviderSource,
} from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inTransaction } from '../db/transactions';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';
import { grantAccess, LEASE_MS, LinkEnded, updateGrant } from './grantAccess';
import { setLinkStatus } from './links';
import { findProvider } from './providers';
import { failedWith, type Provider } from './providers/provider';
import { backOff, fromNow } from './retries';
import type { Grant } from './tables';
import { withingsWebhookUrl } from './webhooks';

const POLL_MS = 30 * MINUTE_MS;
/** Two requests each, a round at most every five seconds: within the 120 a minute of Withings. */
const LINKS_PER_ROUND = 4;

/** Takes the link that has waited longest. While its lease runs, no server takes it again. */
function claimDueGrant(context: Context, source: ProviderSource) {
  const now = fromNow(context, 0);
  const longestDue = context.db
    .selectFrom('deviceGrants')
    .select('id')
    .where('source', '=', source)
    .where('dueAt', '<=', now)
    .where('leasedUntil', '<=', now)
    .orderBy('dueAt')
    .limit(1);
  return context.db
    .updateTable('deviceGrants')
    .set({ leasedUntil: fromNow(context, LEASE_MS) })
    .where('id', '=', longestDue)
    .where('leasedUntil', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

/** Unlinking takes the same lock, so `work` happens wholly before it or not at all. */
const ifStillLinked = (
  context: Context,
  grant: Grant,
  work: (tx: Db, patient: Member) => Promise<void>,
) =>
  inTransaction(context.db, async tx => {
    const patient = await lockPatient(tx, grant.patientId);
    if (await updateGrant(tx, grant, { leasedUntil: fromNow(context, 0) })) await work(tx, patient);
  });

/** The stored readings that a read can change or delete, which is never the whole history. */
async function readingsTouched(tx: Db, { patientId, source }: Grant, read: DeviceSeries[]) {
  const ids = read.flatMap(series => deviceReadingIds(source, series));
  for (const { metricKey, completeFrom } of read) {
    if (!completeFrom) continue;
    const covered = await tx
      .selectFrom('measurements')
      .select('id')
      .where(eb => eb.and({ patientId, metricKey, source }))
      .where('date', '>', completeFrom)
      .execute();
    ids.push(...covered.map(({ id }) => id));
  }
  return readRecords(tx, patientId, 'measurement', ids);
}

const storeRead = (context: Context, grant: Grant, series: DeviceSeries[], cursor: string) =>
  ifStillLinked(context, grant, async (tx, { id: patientId, timeZone }) => {
    const { source } = grant;
    const now = fromNow(context, 0);
    const stored = await readingsTouched(tx, grant, series);
    const writes = deviceWrites(series, { source, stored, timeZone, today: dayAt(now, timeZone) });
    await writeRecords(context, patientId, writes, tx);
    await setLinkStatus(context, tx, grant, { status: 'linked', lastSyncAt: now });
    await updateGrant(tx, grant, { cursor, failures: 0 });
    // A webhook that came during the read leaves the link due.
    await tx
      .updateTable('deviceGrants')
      .set({ rereadFrom: null, dueAt: fromNow(context, POLL_MS) })
      .where(eb => eb.and({ id: grant.id, prompts: grant.prompts }))
      .execute();
  });

async function syncGrant(context: Context, provider: Provider, grant: Grant): Promise<void> {
  const { timeZone } = await context.db
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', grant.patientId)
    .executeTakeFirstOrThrow();
  const access = await grantAccess(context, provider, grant);
  const { series, cursor } = await provider.read({
    ...access,
    cursor: grant.cursor,
    rereadFrom: grant.rereadFrom,
    today: dayAt(context.now().getTime(), timeZone),
  });

  const { subscribe } = provider;
  const webhookUrl = withingsWebhookUrl(context);
  if (subscribe && webhookUrl && !grant.isSubscribed) {
    // Polling works without it, and the next sync asks again.
    await access
      .withToken(token => subscribe(token, webhookUrl))
      .then(
        () => updateGrant(context.db, grant, { isSubscribed: true }),
        err => context.log.warn({ err, source: grant.source }, 'Could not subscribe to webhooks'),
      );
  }
  await storeRead(context, grant, series, cursor);
}

const expire = (context: Context, grant: Grant) =>
  ifStillLinked(context, grant, async tx => {
    await tx.deleteFrom('deviceGrants').where('id', '=', grant.id).execute();
    await setLinkStatus(context, tx, grant, { status: 'expired' });
  });

async function syncDueLinksOf(context: Context, source: ProviderSource): Promise<void> {
  const provider = findProvider(context, source);
  for (let count = 0; provider && count < LINKS_PER_ROUND; count++) {
    const grant = await claimDueGrant(context, source);
    if (!grant) return;
    try {
      await syncGrant(context, provider, grant);
    } catch (error) {
      if (failedWith(error, 'refused')) await expire(context, grant);
      else if (!(error instanceof LinkEnded)) {
        const retry = backOff(context, grant, error);
        await updateGrant(context.db, grant, { ...retry, leasedUntil: fromNow(context, 0) });
      }
      // The limit may be the whole program's.
      if (failedWith(error, 'rateLimited')) return;
    }
  }
}

export async function syncDueLinks(context: Context): Promise<void> {
  await Promise.all(PROVIDER_SOURCES.map(source => syncDueLinksOf(context, source)));
}
