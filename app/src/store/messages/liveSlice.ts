import type { Message } from '@coachfit/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Enough to bridge the moment until the thread has been fetched again. */
const MOST_KEPT = 50;

/** What has arrived on the socket, ahead of any fetch. */
export const liveSlice = createSlice({
  name: 'liveChat',
  initialState: { messages: [] as Message[], typingAt: {} as Record<string, number> },
  reducers: {
    messageArrived(state, { payload: message }: PayloadAction<Message>) {
      state.messages = [message, ...state.messages].slice(0, MOST_KEPT);
      delete state.typingAt[message.threadId];
    },
    typingSeen(state, { payload }: PayloadAction<{ threadId: string; at: number }>) {
      state.typingAt[payload.threadId] = payload.at;
    },
  },
  selectors: {
    selectLiveMessages: state => state.messages,
    selectTypingAt: (state, threadId: string) => state.typingAt[threadId],
  },
});

export const { messageArrived, typingSeen } = liveSlice.actions;
export const { selectLiveMessages, selectTypingAt } = liveSlice.selectors;
