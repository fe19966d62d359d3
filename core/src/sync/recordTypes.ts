import type { z } from 'zod';
import { BODY_RECORDS } from '../body/records';
import { DEVICE_RECORDS } from '../devices/records';
import { NUTRITION_RECORDS } from '../nutrition/records';
import { SCHEDULE_RECORDS } from '../schedule/records';
import { PHOTO_RECORDS } from '../social/records';
import { PLAN_RECORDS } from '../training/planRecords';
import { WORKOUT_RECORDS } from '../training/workoutRecords';
import type { Saved } from './recordKind';

/** Every kind of record that syncs, parents before their children. */
export const RECORD_KINDS = {
  ...PLAN_RECORDS,
  ...SCHEDULE_RECORDS,
  ...WORKOUT_RECORDS,
  ...NUTRITION_RECORDS,
  ...BODY_RECORDS,
  ...PHOTO_RECORDS,
  ...DEVICE_RECORDS,
};

export type RecordType = keyof typeof RECORD_KINDS;
export const RECORD_TYPES = Object.keys(RECORD_KINDS) as RecordType[];

export const isRecordType = (name: string): name is RecordType =>
  (RECORD_TYPES as string[]).includes(name);

type SchemaOf<Type extends RecordType> = (typeof RECORD_KINDS)[Type]['schema'];

/** What a writer supplies: optional fields may be left out. */
export type RecordInput<Type extends RecordType> = z.input<SchemaOf<Type>>;
export type RecordData<Type extends RecordType> = z.output<SchemaOf<Type>>;
export type RecordOf<Type extends RecordType> = Saved<SchemaOf<Type>>;

/** A record to save, or to delete when `data` is null. */
export type RecordWrite = {
  [Type in RecordType]: { type: Type; id: string; data: RecordInput<Type> | null };
}[RecordType];
