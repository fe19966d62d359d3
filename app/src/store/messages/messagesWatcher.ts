import type { Watcher } from '../watcher';

export const messagesWatcher: Watcher = {};
