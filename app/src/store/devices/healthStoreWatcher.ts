import type { Watcher } from '../watcher';

export const healthStoreWatcher: Watcher = {};
