import { onForeground } from '../../services/foreground';
import { coalesce } from '../../utils/taskQueue';
import type { Watcher } from '../watcher';
import { refreshHealthStore } from './healthSync';

export const healthStoreWatcher: Watcher = {
  start({ dispatch, runtime }) {
    const refresh = coalesce(() => dispatch(refreshHealthStore()).catch(runtime.reportError));
    void refresh();
    return onForeground(refresh);
  },

  runInBackground: ({ dispatch }) => dispatch(refreshHealthStore()),
};
