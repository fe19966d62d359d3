import { isDeepStrictEqual } from 'node:util';
import {
  groupBy,
  isLaterVersion,
  RECORD_TYPES,
  stampAfter,
  type RecordType,
  type RecordWrite,
  type SyncNudge,
  type Version,
} from '@coachfit/core';
import type { Area } from '../area';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { afterCommit, inTransaction } from '../db/transactions';
import { NOT_FOUND, Refusal } from '../errors';
import { toEdit, type Edit } from './edits';
import { appendToFeed, type FeedEnd } from './feed';
import type { Batch, Incoming, RulesOf, Written, WrittenBatch } from './rules';
import { readVersions, saveRecords, type Stored } from './store';

const SERVER_DEVICE = 'server';

/** An edit that was not stored: it lost or was ignored, or was refused with a message. */
export interface Dropped {
  type: RecordType;
  id: string;
  message?: string;
}

interface Write extends Batch {
  /** Everything stored so far, in order. */
  written: (Written<RecordType> & { type: RecordType })[];
  dropped: Dropped[];
  /** The latest version of each record stored so far. They join the feed when the write ends. */
  versions: Map<RecordType, Map<string, Stored>>;
  feedEnd?: FeedEnd;
}

async function currentVersions(write: Write, type: RecordType, ids: string[]) {
  const ofThisWrite = write.versions.get(type);
  const others = ids.filter(id => !ofThisWrite?.has(id));
  const versions = await readVersions(write.tx, write.patient.id, type, others);
  for (const id of ids) {
    const version = ofThisWrite?.get(id);
    if (version) versions.set(id, version);
  }
  return versions;
}

async function storeVersions<Type extends RecordType>(
  write: Write,
  type: Type,
  versions: Stored<Type>[],
): Promise<void> {
  const ofThisWrite = write.versions.get(type) ?? new Map();
  for (const version of versions) write.versions.set(type, ofThisWrite.set(version.id, version));
  await saveRecords(write.tx, write.patient.id, type, versions);
}

/** The edits that beat the stored versions, one for each record. */
function winners(write: Write, edits: Edit[], stored: Map<string, Stored>): Edit[] {
  const latest = new Map<string, Edit>();
  for (const edit of edits) {
    const rival = latest.get(edit.id)?.version ?? stored.get(edit.id);
    if (!edit.version || !rival || isLaterVersion(edit.version, rival)) latest.set(edit.id, edit);
    else write.dropped.push({ type: edit.type, id: edit.id });
  }
  return [...latest.values()];
}

async function storeType(write: Write, type: RecordType, edits: Edit[]): Promise<void> {
  const { context, patient } = write;
  const ids = edits.map(({ id }) => id);
  const stored = await currentVersions(write, type, ids);
  const isPushed = edits.some(({ version }) => version);
  const nowMs = context.now().getTime();

  const pending = new Map<string, Incoming<RecordType> & Version>();
  for (const { id, data, version } of winners(write, edits, stored)) {
    const previous = stored.get(id);
    const drop = (message?: string) => {
      if (pending.delete(id)) write.dropped.push({ type, id, message });
    };
    pending.set(id, {
      id,
      data,
      changedAt: version?.changedAt ?? stampAfter(previous?.changedAt, nowMs),
      deviceId: version?.deviceId ?? SERVER_DEVICE,
      stored: previous?.record ?? null,
      wasDeleted: previous?.record === null,
      ignore: () => drop(),
      refuse(message) {
        if (!isPushed) throw new Refusal(400, message);
        drop(message);
      },
    });
  }

  const rules = context.areas.flatMap(area => area.rules?.[type] ?? []) as RulesOf<RecordType>[];
  const admissions = isPushed ? rules.map(({ admit }) => admit) : [];
  for (const rule of [...admissions, ...rules.map(({ prepare }) => prepare)]) {
    if (pending.size > 0) await rule?.([...pending.values()], write);
  }

  const versions: Stored[] = [];
  for (const { id, data, changedAt, deviceId, stored: before } of pending.values()) {
    // Node 20 is several times slower to add fields after a spread than before it.
    const after = data && { id, patientId: patient.id, ...data };
    // A provider that repeats itself must not send every phone the same record again.
    if (!isPushed && stored.has(id) && isDeepStrictEqual(before, after)) continue;
    versions.push({ id, changedAt, deviceId, record: after });
    write.written.push({ type, id, before, after });
  }
  await storeVersions(write, type, versions);
}

async function storeParentsFirst(write: Write, edits: Edit[]): Promise<void> {
  const editsByType = groupBy(edits, ({ type }) => type);
  for (const type of RECORD_TYPES) {
    const ofType = editsByType.get(type);
    if (ofType) await storeType(write, type, ofType);
  }
}

function writtenBatch(write: Write, from: number): WrittenBatch {
  const { context, tx, patient } = write;
  const unseen = groupBy(write.written.slice(from), ({ type }) => type);
  return {
    context,
    tx,
    patient,
    changes: <Type extends RecordType>(type: Type) => (unseen.get(type) ?? []) as Written<Type>[],
    write: writes => storeParentsFirst(write, writes.map(toEdit)),
    async reissue(type, records) {
      const byId = new Map(records.map(record => [record.id, record]));
      const stored = await currentVersions(write, type, [...byId.keys()]);
      const versions = [...stored.values()].flatMap(version => {
        const record = version.record && byId.get(version.id);
        return record ? [{ ...version, record }] : [];
      });
      await storeVersions(write, type, versions);
    },
  };
}

/** Shows every area every change once, those that the hooks themselves make included. */
async function runHooks(write: Write): Promise<void> {
  const seen = new Map<Area, number>();
  const isBehind = (area: Area) => area.afterWrite && (seen.get(area) ?? 0) < write.written.length;
  for (let area; (area = write.context.areas.find(isBehind));) {
    const batch = writtenBatch(write, seen.get(area) ?? 0);
    seen.set(area, write.written.length);
    await area.afterWrite?.(batch);
  }
}

const touchPatient = prepared((db, patientId: string) =>
  db
    .updateTable('users')
    .set(({ ref }) => ({ revision: ref('revision') }))
    .where('id', '=', patientId)
    .where('role', '=', 'patient')
    .returningAll(),
);

/** Holds the patient's row until commit, so that their revisions become visible in order. */
export async function lockPatient(tx: Db, patientId: string) {
  const [patient] = await touchPatient(tx, patientId);
  if (!patient) throw new Refusal(404, NOT_FOUND);
  return patient;
}

type Writer = Omit<SyncNudge, 'type'>;

function runWrite(
  context: Context,
  db: Db,
  { patientId, deviceId }: Writer,
  store: (write: Write) => Promise<void>,
): Promise<Write> {
  return inTransaction(db, async tx => {
    const patient = await lockPatient(tx, patientId);
    const write: Write = { context, tx, patient, written: [], dropped: [], versions: new Map() };
    await store(write);
    await runHooks(write);
    if (write.versions.size > 0) {
      write.feedEnd = await appendToFeed(tx, patientId, write.versions);
      const nudge: SyncNudge = { type: 'sync.nudge', patientId, deviceId };
      const readers = patient.coachId ? [patientId, patient.coachId] : [patientId];
      afterCommit(tx, () => context.bus.publish(readers, nudge));
    }
    return write;
  });
}

/** The one way in which records are written, for devices and for the server alike. */
export function applyEdits(
  context: Context,
  db: Db,
  writer: Writer,
  edits: Edit[],
): Promise<Pick<Write, 'written' | 'dropped' | 'feedEnd'>> {
  if (edits.length === 0) return Promise.resolve({ written: [], dropped: [] });
  return runWrite(context, db, writer, write => storeParentsFirst(write, edits));
}

/** Shows the hooks a record again, unchanged, so that they catch up with work they put off. */
export async function revisitRecord(
  context: Context,
  patientId: string,
  { type, id }: Pick<Edit, 'type' | 'id'>,
): Promise<void> {
  await runWrite(context, context.db, { patientId, deviceId: null }, async write => {
    const record = (await readVersions(write.tx, patientId, type, [id])).get(id)?.record ?? null;
    write.written.push({ type, id, before: record, after: record });
  });
}

/**
 * Saves or deletes any number of a patient's records as the server, all or none, and gives
 * how many changed. Pass a transaction as `db` to make it part of a larger write.
 */
export async function writeRecords(
  context: Context,
  patientId: string,
  writes: RecordWrite[],
  db = context.db,
): Promise<number> {
  const { written } = await applyEdits(
    context,
    db,
    { patientId, deviceId: null },
    writes.map(toEdit),
  );
  return written.length;
}
