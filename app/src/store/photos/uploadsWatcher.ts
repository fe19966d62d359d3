import { clearImageCache } from '../../services/imageCache';
import { waitingImages } from '../../services/waitingImages';
import { keepDraining } from '../keepDraining';
import type { Watcher } from '../watcher';
import { uploadWaitingPhotos, waitingPhotos } from './photos';

export const uploadsWatcher: Watcher = {
  start: store => keepDraining(store, waitingPhotos.select, uploadWaitingPhotos),
  runInBackground: store => store.dispatch(uploadWaitingPhotos()),
  countUnsent: state => waitingPhotos.select(state).length,
  async onSignOut({ userId, accountDeleted }) {
    if (accountDeleted) await waitingImages.removeAll(userId);
    await clearImageCache();
  },
};
