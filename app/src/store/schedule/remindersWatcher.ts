import type { Watcher } from '../watcher';

export const remindersWatcher: Watcher = {};
