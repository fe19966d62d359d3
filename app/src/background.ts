// Handlers that the system may call while no screen is open. They must exist as the bundle loads.
import { backgroundTask } from './services/backgroundTask';
import { notifications } from './services/notifications';
import { appStore } from './store/appStore';
import { catchUpInBackground } from './store/backgroundWatcher';

notifications.listenForTaps();
backgroundTask.define(() => catchUpInBackground(appStore));
