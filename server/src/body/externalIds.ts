import { chunk, groupBy, type Measurement, type MeasurementSource } from '@coachfit/core';
import { ROWS_PER_STATEMENT } from '../db/database';
import type { Batch, Incoming } from '../sync/rules';
import { applyEdits } from '../sync/writer';

type Change = Incoming<'measurement'>;
type Origin = Pick<Measurement, 'source' | 'externalId'>;

export const isFromPhone = (source: MeasurementSource) =>
  source === 'manual' || source === 'health_store';

const keyOf = (origin: Origin | null) =>
  origin?.externalId ? `${origin.source} ${origin.externalId}` : null;

/** Notes the device readings that a patient is deleting, or making their own. */
export async function dismissReadings(changes: Change[], { tx, patient }: Batch): Promise<void> {
  const rows = changes.flatMap(({ stored, data }) => {
    const isGivenUp = stored && stored.source !== 'manual' && stored.source !== data?.source;
    return isGivenUp && stored.externalId
      ? { patientId: patient.id, source: stored.source, externalId: stored.externalId }
      : [];
  });
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    await tx
      .insertInto('dismissedReadings')
      .values(some)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

async function readKnown(changes: Change[], { tx, patient }: Batch) {
  const dismissed = new Set<string | null>();
  const holders = new Map<string | null, string>();
  const externalIds = changes.flatMap(({ data }) => data?.externalId ?? []);
  for (const some of chunk(externalIds, ROWS_PER_STATEMENT)) {
    const gone = await tx
      .selectFrom('dismissedReadings')
      .selectAll()
      .where('patientId', '=', patient.id)
      .where('externalId', 'in', some)
      .execute();
    const held = await tx
      .selectFrom('measurements')
      .select(['id', 'source', 'externalId'])
      .where('patientId', '=', patient.id)
      .where('externalId', 'in', some)
      .execute();
    for (const row of gone) dismissed.add(keyOf(row));
    for (const row of held) holders.set(keyOf(row), row.id);
  }
  return { dismissed, holders };
}

/** Deleted on the phone before it was ever sent, so that only its record id tells. */
const wasDeletedUnsent = ({ wasDeleted, data }: Change) =>
  wasDeleted && data?.source === 'health_store';

/** A record that the server never had becomes a deletion, so that its sender drops it too. */
function discard(change: Change): void {
  if (change.stored || change.wasDeleted) change.ignore();
  else change.data = null;
}

/** Keeps one row for each source and `externalId`. A repeat under another id corrects that row. */
export async function mergeRepeats(changes: Change[], batch: Batch): Promise<void> {
  const { dismissed, holders } = await readKnown(changes, batch);
  const pending = new Map(changes.map(change => [change.id, change]));
  const corrections = [];

  for (const [key, repeats] of groupBy(changes, ({ data }) => keyOf(data))) {
    if (key === null) continue;
    const storedId = holders.get(key);
    if (dismissed.has(key) || (!storedId && repeats.some(wasDeletedUnsent))) {
      repeats.forEach(discard);
      continue;
    }
    const { data, changedAt } = repeats.reduce((a, b) => (b.changedAt > a.changedAt ? b : a));
    const keeper = repeats.find(({ id }) => id === storedId);
    // The stored row also stops holding the id if this very write deletes it or gives it another.
    const staysStored = storedId !== undefined && !pending.has(storedId);
    const kept = staysStored ? undefined : (keeper ?? repeats[0]);

    repeats.filter(change => change !== kept).forEach(discard);
    if (kept) kept.data = data;
    else if (storedId && data) {
      // A phone's repeat keeps its own stamp, so that one which arrives late changes nothing.
      const version = isFromPhone(data.source) ? { changedAt, deviceId: '' } : undefined;
      corrections.push({ type: 'measurement' as const, id: storedId, data, version });
    }
  }

  const writer = { patientId: batch.patient.id, deviceId: null };
  for (const edits of groupBy(corrections, ({ version }) => version === undefined).values()) {
    await applyEdits(batch.context, batch.tx, writer, edits);
  }
}
