import {
  firstProblem,
  RECORD_KINDS,
  type RecordOf,
  type RecordType,
  type RecordWrite,
  stampAfter,
} from '@coachfit/core';
import { ExpectedError } from '../../services/errors';
import type { AppThunk } from '../createStore';
import { recordKey } from './storedRecord';

function validValue({ type, id, data }: RecordWrite, patientId: string) {
  if (data === null) return null;
  const parsed = RECORD_KINDS[type].schema.safeParse(data);
  if (!parsed.success) throw new ExpectedError(firstProblem(parsed.error));
  return { ...parsed.data, id, patientId } as RecordOf<RecordType>;
}

/**
 * Saves or deletes the patient's own records, all or none, with or without a signal.
 * Resolves once they are stored, to the writes that would undo them.
 * `showFirst` runs as soon as they are stored, and the screens hear of them when it has finished.
 */
export const saveRecords =
  (writes: RecordWrite[], showFirst?: () => Promise<unknown>): AppThunk<Promise<RecordWrite[]>> =>
  async (_dispatch, _getState, runtime) => {
    const replica = runtime.account.ownReplica;
    const values = writes.map(write => validValue(write, replica.patientId));
    const written = new Set(writes.map(({ type, id }) => recordKey(type, id)));
    let undo: RecordWrite[] = [];

    await replica.commit(() => {
      const before = writes.map(({ type, id }) => replica.records.find(type, id));
      undo = writes.map(
        ({ type, id }, at) => ({ type, id, data: before[at]?.value ?? null }) as RecordWrite,
      );
      // Saving a refused record again is how it gets corrected.
      const { refused } = replica.progress;
      const stillRefused = refused.filter(({ type, id }) => !written.has(recordKey(type, id)));
      return {
        updates: writes.map(({ type, id }, at) => ({
          type,
          id,
          stored: {
            id,
            changedAt: stampAfter(before[at]?.changedAt, runtime.device.serverNow()),
            value: values[at] ?? null,
            unsent: true,
          },
        })),
        progress: stillRefused.length < refused.length ? { refused: stillRefused } : undefined,
        quietly: Boolean(showFirst),
      };
    });
    await showFirst?.().finally(() => replica.publish());
    return undo;
  };

export const discardRefusedEdit =
  (edit: { type: RecordType; id: string }): AppThunk<Promise<void>> =>
  (_dispatch, _getState, runtime) => {
    const replica = runtime.account.ownReplica;
    return replica.commit(() => ({
      updates: [],
      progress: {
        refused: replica.progress.refused.filter(
          ({ type, id }) => type !== edit.type || id !== edit.id,
        ),
      },
    }));
  };

/** Brings the older months into memory, for work that must see every record. */
export const loadHistory = (): AppThunk<Promise<void>> => (_dispatch, _getState, runtime) =>
  runtime.account.ownReplica.loadHistory();
