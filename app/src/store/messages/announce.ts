import type { ThreadsReply } from '@coachfit/core';
import type { AppThunk } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { showMessageNotification } from '../notifications/messageNotification';
import { selectUser } from '../session/selectors';

/** The time of the latest message announced, so that each background run does not repeat it. */
const announcedUpTo = defineKeptValue('messagesAnnouncedUpTo', '');

export const announceMessage =
  (sentAt: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    if (!selectUser(state)?.notifyMessages || sentAt <= announcedUpTo.select(state)) return;
    await showMessageNotification();
    await dispatch(announcedUpTo.set(sentAt));
  };

/** For the background task, which has no socket to hear of messages on. */
export const announceUnread =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _state, { api }) => {
    const { threads } = await api.request<ThreadsReply>({ url: '/threads' });
    const sentAt = threads.find(thread => thread.unread > 0)?.lastMessageAt;
    if (sentAt) await dispatch(announceMessage(sentAt));
  };
