import { shallowEqual } from 'react-redux';
import { onForeground } from '../../services/foreground';
import { coalesce } from '../../utils/taskQueue';
import type { RootState } from '../createStore';
import { selectCaughtUp, selectRecords } from '../records/selectors';
import { selectUser } from '../session/selectors';
import type { Watcher } from '../watcher';
import { reconcileReminders, withdrawReminders } from './reminders';
import { selectCompletedIds } from './selectors';

/** Everything in the store that reminders follow from. */
const selectCauses = (state: RootState) => [
  selectUser(state),
  selectCaughtUp(state),
  selectRecords(state, 'scheduledItem'),
  selectCompletedIds(state),
];

export const remindersWatcher: Watcher = {
  start(store) {
    const reconcile = coalesce(() =>
      store.dispatch(reconcileReminders()).catch(store.runtime.reportError),
    );
    let causes = selectCauses(store.getState());
    const stops = [
      onForeground(reconcile),
      store.subscribe(() => {
        const latest = selectCauses(store.getState());
        if (!shallowEqual(latest, causes)) void reconcile();
        causes = latest;
      }),
    ];
    void reconcile();
    return () => stops.forEach(stop => stop());
  },
  runInBackground: store => store.dispatch(reconcileReminders()),
  onSignOut: withdrawReminders,
};
