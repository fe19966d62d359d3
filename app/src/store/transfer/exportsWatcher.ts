import { discardSharedDocuments } from '../../services/documents';
import type { Watcher } from '../watcher';

/** Exported files hold health data, so none outlasts the next launch or the session. */
export const exportsWatcher: Watcher = {
  start() {
    discardSharedDocuments();
    return () => {};
  },
  onSignOut: async () => discardSharedDocuments(),
};
