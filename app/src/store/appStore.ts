import { SERVER_URL } from '../services/config';
import { reportError } from '../services/crashReports';
import { storage } from '../services/storage';
import { tokenVault } from '../services/tokenVault';
import { uploadsWatcher } from './photos/uploadsWatcher';
import { backgroundWatcher } from './backgroundWatcher';
import { leavingReadingsWatcher } from './body/leavingReadings';
import { createStore } from './createStore';
import { healthStoreWatcher } from './devices/healthStoreWatcher';
import { restWatcher } from './logger/restWatcher';
import { messagesWatcher } from './messages/messagesWatcher';
import { notificationsWatcher } from './notifications/notificationsWatcher';
import { remindersWatcher } from './schedule/remindersWatcher';
import { syncWatcher } from './sync/syncWatcher';
import { exportsWatcher } from './transfer/exportsWatcher';
import { warmUpWatcher } from './warmUpWatcher';

/** The one store, shared by the screens and the background task. */
export const appStore = createStore({
  baseUrl: SERVER_URL,
  vault: tokenVault,
  storage,
  reportError,
  now: () => Date.now(),
  // The background task runs them in this order: readings before the sync, reminders after it.
  watchers: [
    healthStoreWatcher,
    syncWatcher,
    remindersWatcher,
    restWatcher,
    leavingReadingsWatcher,
    messagesWatcher,
    uploadsWatcher,
    exportsWatcher,
    notificationsWatcher,
    backgroundWatcher,
    warmUpWatcher,
  ],
});
