import type { Watcher } from '../watcher';

export const restWatcher: Watcher = {};
