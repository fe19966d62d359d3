import type { ChatFrame } from '@coachfit/core';
import { isInBackground, onForeground } from '../../services/foreground';
import { keepDraining } from '../keepDraining';
import { withdrawMessageNotification } from '../notifications/messageNotification';
import type { Watcher } from '../watcher';
import { announceMessage, announceUnread } from './announce';
import { messagesApi } from './api';
import { messageArrived, typingSeen } from './liveSlice';
import { messageQueue, sendQueuedMessages } from './outbox';

export const messagesWatcher: Watcher = {
  start(store) {
    const { dispatch } = store;
    const { account, reportError } = store.runtime;
    const { invalidateTags } = messagesApi.util;
    const unlisten = store.runtime.socket.listen<ChatFrame>({
      onFrame(frame) {
        if (frame.type === 'typing') {
          dispatch(typingSeen({ threadId: frame.threadId, at: Date.now() }));
        } else if (frame.type === 'message.read') {
          dispatch(invalidateTags(['Threads']));
        } else if (frame.type === 'message.new') {
          const { message } = frame;
          dispatch(messageArrived(message));
          if (message.senderId !== account.userId && isInBackground()) {
            dispatch(announceMessage(message.sentAt)).catch(reportError);
          }
          // Fetching again also brings the copy that is read offline up to date.
          dispatch(invalidateTags(['Threads', { type: 'Messages', id: message.threadId }]));
        }
      },
    });
    const stops = [
      unlisten,
      keepDraining(store, messageQueue.select, sendQueuedMessages),
      onForeground(() => withdrawMessageNotification().catch(reportError)),
    ];
    return () => stops.forEach(stop => stop());
  },

  async runInBackground({ dispatch }) {
    await dispatch(announceUnread());
    await dispatch(sendQueuedMessages());
  },

  onSignOut: withdrawMessageNotification,

  countUnsent: state => messageQueue.select(state).length,
};
