import type { ImportKind } from '@coachfit/core';
import type { ColumnType } from 'kysely';

export interface TransferTables {
  imports: {
    id: string;
    patientId: string;
    kind: ImportKind;
    fileName: string | null;
    createdAt: string;
    added: number;
    total: number;
    /** From each name in the file to its exercise's id, so that a later file follows suit. */
    matches: ColumnType<[name: string, exerciseId: string][], string, never>;
  };
  /** What each import wrote: the list that undo works from, and the memory of rows already seen. */
  importedRecords: {
    patientId: string;
    recordId: string;
    type: 'exercise' | 'workoutLog' | 'setLog' | 'measurement';
    /** Null for a workout or exercise that outlived its import, because other sets need it. */
    importId: string | null;
    day: string;
    /** A set's or reading's row as the file had it. Later edits to the record do not change it. */
    fingerprint: string | null;
  };
}

export type ImportedRecord = TransferTables['importedRecords'];
