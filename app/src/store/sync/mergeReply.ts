import {
  catalogueExercise,
  type Change,
  type ChangePage,
  isRecordType,
  RECORD_KINDS,
  type RecordType,
  type Rejection,
} from '@coachfit/core';
import type { Commit, Replica } from '../records/Replica';
import type { PlacedRecord } from '../records/ShardSet';
import {
  recordKey,
  type RecordUpdate,
  type RefusedEdit,
  type StoredRecord,
} from '../records/storedRecord';

export interface Exchange {
  sent: PlacedRecord[];
  reply: ChangePage & { rejected?: Rejection[] };
  /** False on a coach's copy of a client, which never sends anything back. */
  isOwn: boolean;
}

/** Whether the server would take this record from the patient, as opposed to only handing it out. */
function isPatientsOwn({ type, stored: { value } }: PlacedRecord, patientId: string): boolean {
  if (!RECORD_KINDS[type].pushedByPatient) return false;
  if (value && 'source' in value) return ['manual', 'health_store'].includes(value.source);
  if (value && 'createdBy' in value) return value.createdBy === patientId;
  return true;
}

/** Older than any version that a server holds, so it is taken only where there is none. */
const LONG_AGO = '2000-01-01T00:00:00.000Z';

/** What a restored server is offered of a record. Null where only the server's word counts. */
function offerAgain(place: PlacedRecord, patientId: string): StoredRecord | null {
  const { stored } = place;
  if (isPatientsOwn(place, patientId)) return { ...stored, unsent: true };
  // The patient's sets need a coach's exercise, even if the plan that brought it is lost.
  const isCoachsExercise = place.type === 'exercise' && !catalogueExercise(stored.id);
  return isCoachsExercise ? { ...stored, changedAt: LONG_AGO, unsent: true } : null;
}

const fromChange = ({ id, changedAt, data }: Change): StoredRecord => ({
  id,
  changedAt,
  value: data && ({ ...data, id } as StoredRecord['value']),
});

/** What one reply from the server changes on this device. */
export function mergeReply(replica: Replica, { sent, reply, isOwn }: Exchange): Commit {
  const updates = new Map<string, RecordUpdate>();
  const current = (type: RecordType, id: string) => {
    const update = updates.get(recordKey(type, id));
    return update ? update.stored : replica.records.find(type, id);
  };
  const put = (type: RecordType, id: string, stored: StoredRecord | null) =>
    updates.set(recordKey(type, id), { type, id, stored });

  const messages = new Map(
    reply.rejected?.map(each => [recordKey(each.type, each.id), each.message]),
  );
  const refused: RefusedEdit[] = [];
  // A restored server may have refused a set only for want of its workout, so all is sent again.
  for (const { type, stored } of reply.reset ? [] : sent) {
    const { id, changedAt, value } = stored;
    // Edited again while the request was under way: the newer edit is still to be sent.
    if (current(type, id) !== stored) continue;
    const message = messages.get(recordKey(type, id));
    // The server's version of a refused record, if it has one, is among the changes.
    put(type, id, message === undefined ? { id, changedAt, value } : null);
    if (message !== undefined) refused.push({ type, id, message, typed: value });
  }

  // The server was restored from a backup: offer it all that is ours, and pull the rest afresh.
  if (reply.reset) {
    for (const place of replica.records.all()) {
      if (place.stored.unsent) continue;
      put(place.type, place.stored.id, isOwn ? offerAgain(place, replica.patientId) : null);
    }
  }

  for (const change of reply.changes) {
    // A newer server may know kinds of record that this app does not.
    if (!isRecordType(change.type)) continue;
    const local = current(change.type, change.id);
    // On a tie the edit stays in the outbox, and the server settles it by device id.
    if (local?.unsent && local.changedAt >= change.changedAt) continue;
    if (local || change.data) put(change.type, change.id, fromChange(change));
  }

  return {
    updates: [...updates.values()],
    progress: {
      cursor: reply.cursor,
      caughtUp: replica.progress.caughtUp || !reply.more,
      ...(refused.length > 0 && { refused: [...replica.progress.refused, ...refused] }),
    },
    quietly: reply.more,
  };
}
