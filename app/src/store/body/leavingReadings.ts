import type { AppThunk } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { loadHistory, saveRecords } from '../records/saveRecords';
import type { Watcher } from '../watcher';

/** Longer than the toast that offers to undo. */
const GRACE_MS = 10_000;

/**
 * The ids of device readings that are hidden and about to be deleted. Once the server has such a
 * deletion nothing can bring the reading back, so it is made only after Undo has been offered.
 */
const leaving = defineKeptValue<readonly string[]>('leavingReadings', [], {
  outlivesSignOut: true,
});

export const selectLeavingReadings = leaving.select;
export const deleteReadingSoon = (id: string) => leaving.update(ids => [...ids, id]);
export const spareReadings = (spared: readonly string[]) =>
  leaving.update(ids => ids.filter(id => !spared.includes(id)));

const deleteNow =
  (ids: readonly string[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(loadHistory());
    await dispatch(saveRecords(ids.map(id => ({ type: 'measurement', id, data: null }))));
    await dispatch(spareReadings(ids));
  };

export const leavingReadingsWatcher: Watcher = {
  start({ dispatch, getState, subscribe, runtime }) {
    let followed: readonly string[] | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      const ids = leaving.select(getState());
      if (ids === followed) return;
      followed = ids;
      clearTimeout(timer);
      if (ids.length === 0) return;
      timer = setTimeout(() => dispatch(deleteNow(ids)).catch(runtime.reportError), GRACE_MS);
    }

    follow();
    const unsubscribe = subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  },
};
