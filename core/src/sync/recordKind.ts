import type { z } from 'zod';

export interface RecordKind<Schema extends z.ZodType = z.ZodType> {
  /** The record's `data`, without its id and owner. */
  schema: Schema;
  /** Patients push records of this kind. The other kinds only come down. */
  pushedByPatient: boolean;
  /** The day or instant whose month the phone files it under. Undated kinds load at start-up. */
  filedUnder?(data: z.output<Schema>): string | null;
}

export const recordKind = <Schema extends z.ZodType>(kind: RecordKind<Schema>) => kind;

/** A record as stored and pulled: its data, its id and its owner. */
export type Saved<Schema extends z.ZodType> = z.output<Schema> & { id: string; patientId: string };
