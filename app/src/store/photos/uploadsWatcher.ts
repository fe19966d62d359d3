import type { Watcher } from '../watcher';

export const uploadsWatcher: Watcher = {};
