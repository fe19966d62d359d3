import {
  changeSchema,
  firstProblem,
  idField,
  isRecordType,
  RECORD_KINDS,
  RECORD_TYPES,
  type RecordData,
  type RecordType,
  type RecordWrite,
  type Version,
} from '@coachfit/core';
import { z } from 'zod';
import { Refusal } from '../errors';

/** A change whose data has passed its schema. */
export interface Edit {
  type: RecordType;
  id: string;
  data: RecordData<RecordType> | null;
  /** As a device stamped it. The server's own edits have none, and always win. */
  version?: Version;
}

// Compiled, since every record of every sync and import goes through them.
const CHANGE = z.compile(changeSchema);
const DATA = Object.fromEntries(
  RECORD_TYPES.map(type => [type, z.compile<z.ZodType>(RECORD_KINDS[type].schema.nullable())]),
) as Record<RecordType, z.ZodType<Edit['data']>>;

/** The edit that a device pushed, or what is wrong with it. */
export function checkPushed(sent: unknown, deviceId: string): Edit | string {
  const change = CHANGE.safeParse(sent);
  if (!change.success) return firstProblem(change.error);
  const { type, id, changedAt, data } = change.data;
  if (!isRecordType(type)) return 'That is not a kind of record we keep.';
  if (!RECORD_KINDS[type].pushedByPatient) {
    return 'That kind of record cannot be changed from here.';
  }
  const parsed = DATA[type].safeParse(data);
  if (!parsed.success) return firstProblem(parsed.error);
  return { type, id, data: parsed.data, version: { changedAt, deviceId } };
}

/** The edit that the server makes itself. Bad data refuses the whole request. */
export function toEdit({ type, id, data }: RecordWrite): Edit {
  const parsed = DATA[type].safeParse(data);
  const error = idField.safeParse(id).error ?? parsed.error;
  if (error) throw new Refusal(400, firstProblem(error));
  return { type, id, data: parsed.data ?? null };
}
