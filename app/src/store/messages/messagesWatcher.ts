import type { ChatFrame } from '@coachfit/core';
import { keepDraining } from '../keepDraining';
import type { Watcher } from '../watcher';
import { messagesApi } from './api';
import { messageArrived, typingSeen } from './liveSlice';
import { messageQueue, sendQueuedMessages } from './outbox';

export const messagesWatcher: Watcher = {
  start(store) {
    const { dispatch } = store;
    const { invalidateTags } = messagesApi.util;
    const unlisten = store.runtime.socket.listen<ChatFrame>({
      onFrame(frame) {
        if (frame.type === 'typing') {
          dispatch(typingSeen({ threadId: frame.threadId, at: Date.now() }));
        } else if (frame.type === 'message.read') {
          dispatch(invalidateTags(['Threads']));
        } else if (frame.type === 'message.new') {
          dispatch(messageArrived(frame.message));
          // Fetching again also brings the copy that is read offline up to date.
          dispatch(invalidateTags(['Threads', { type: 'Messages', id: frame.message.threadId }]));
        }
      },
    });
    const stopSending = keepDraining(store, messageQueue.select, sendQueuedMessages);
    return () => {
      unlisten();
      stopSending();
    };
  },

  runInBackground: store => store.dispatch(sendQueuedMessages()),

  countUnsent: state => messageQueue.select(state).length,
};
