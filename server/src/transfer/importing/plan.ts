import { compareText, groupBy, instantAt, shiftDay, type RecordWrite } from '@coachfit/core';
import type { Member } from '../../auth/members';
import type { Db } from '../../db/database';
import type { Moment } from '../reading/dates';
import type { ImportedRecord } from '../tables';

/**
 * One record to write, with what the import must remember of it. Its id is in order of time,
 * which keeps a batch on a few index pages. Random ids would touch a page each.
 */
export type Addition = RecordWrite & Pick<ImportedRecord, 'type' | 'day' | 'fingerprint'>;

/** Records are made only as their batch is saved, so that a long file's are never all in memory. */
export interface Batch {
  /** How many sets or readings it adds. */
  count: number;
  additions(): Addition[];
}

export interface Planner {
  db: Db;
  patient: Member;
  now: Date;
}

export interface DayRange {
  from: string;
  to: string;
}

/** How many sets or readings are looked up, written or deleted before other requests get a turn. */
export const BATCH_SIZE = 250;

/** Batches in order of time, so that each one only adds to the end of what came before. */
export function inBatches<Item>(
  items: Item[],
  momentOf: (item: Item) => Moment,
  sizeOf: (item: Item) => number,
): { items: Item[]; days: DayRange }[] {
  const byDay = [...groupBy(items, item => momentOf(item).day)];
  const batches: { items: Item[]; days: DayRange }[] = [];
  let room = 0;
  for (const [day, ofDay] of byDay.sort(([a], [b]) => compareText(a, b))) {
    ofDay.sort((a, b) => compareText(momentOf(a).instant ?? '', momentOf(b).instant ?? ''));
    // A stored record's own day may differ, if it was saved in another time zone.
    const days = { from: shiftDay(day, -2), to: shiftDay(day, 2) };
    for (const item of ofDay) {
      const batch = (room > 0 && batches.at(-1)) || { items: [], days: { ...days } };
      if (batch.items.length === 0) {
        batches.push(batch);
        room = BATCH_SIZE;
      }
      batch.items.push(item);
      batch.days.to = days.to;
      room -= sizeOf(item);
    }
  }
  return batches;
}

/** Times a row that has only a day: at noon, never in the future, and in the file's order. */
export function createTimer({ patient, now }: Planner) {
  let last = { day: '', epoch: 0 };
  return ({ day, instant }: Moment): string => {
    if (instant) return instant;
    const noon = () => Date.parse(instantAt(day, '12:00', patient.timeZone));
    last = { day, epoch: day === last.day ? last.epoch + 1 : Math.min(noon(), now.getTime()) };
    return new Date(last.epoch).toISOString();
  };
}

/** Apps round the same moment differently, so rows are compared by the minute, or by the day. */
const slotOf = ({ day, instant }: Pick<Moment, 'day' | 'instant'>) => instant?.slice(0, 16) ?? day;

interface Comparable {
  moment: Pick<Moment, 'day' | 'instant'>;
  /** The exercise or the metric. */
  subject: string;
}

/**
 * Pairs rows with the records that they already are. Each record stands for one row only,
 * so a fourth identical set is new where three are stored.
 */
export function createDuplicateFinder({ db, patient }: Planner, type: ImportedRecord['type']) {
  const taken = new Set<string>();
  const take = (id: string) => !taken.has(id) && taken.add(id);

  return async <Row extends Comparable, Stored extends Comparable>(
    rows: Row[],
    days: DayRange,
    stored: (Stored & { id: string })[],
    fingerprintOf: (row: Row) => string,
    isSame: (row: Row, record: Stored) => boolean,
  ): Promise<Map<Row, string>> => {
    const duplicates = new Map<Row, string>();
    // A row that was imported before is known even if its record has been corrected since.
    const imported = await db
      .selectFrom('importedRecords')
      .select(['recordId', 'fingerprint'])
      .where('patientId', '=', patient.id)
      .where('type', '=', type)
      .where('day', '>=', days.from)
      .where('day', '<=', days.to)
      .execute();
    if (imported.length === 0 && stored.length === 0) return duplicates;
    const byFingerprint = groupBy(imported, record => record.fingerprint);
    for (const row of rows) {
      const earlier = byFingerprint.get(fingerprintOf(row))?.find(({ recordId }) => take(recordId));
      if (earlier) duplicates.set(row, earlier.recordId);
    }

    const byMinute = groupBy(stored, ({ moment, subject }) => `${slotOf(moment)} ${subject}`);
    const byDay = groupBy(stored, ({ moment, subject }) => `${moment.day} ${subject}`);
    for (const row of rows.filter(candidate => !duplicates.has(candidate))) {
      const peers = (row.moment.instant ? byMinute : byDay).get(
        `${slotOf(row.moment)} ${row.subject}`,
      );
      const same = peers?.find(record => isSame(row, record) && take(record.id));
      if (same) duplicates.set(row, same.id);
    }
    return duplicates;
  };
}
