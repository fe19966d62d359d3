import type { Message, Thread } from '@coachfit/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useRef, useState } from 'react';
import { isInBackground, onForeground } from '../../services/foreground';
import type { AppThunk } from '../createStore';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useMessagesInfiniteQuery } from './api';
import { selectLiveMessages, selectTypingAt } from './liveSlice';

const TYPING_SENT_EVERY_MS = 3000;
const TYPING_SHOWN_MS = 5000;

/** A thread's messages, newest first: the fetched pages with whatever has arrived since. */
export function useMessages(threadId: string | undefined) {
  const query = useMessagesInfiniteQuery(threadId ?? skipToken);
  const live = useAppSelector(selectLiveMessages);
  const pages = query.currentData?.pages;
  const messages = useMemo((): Message[] => {
    const fetched = pages?.flatMap(page => page.messages) ?? [];
    const latest = fetched[0]?.position ?? 0;
    const since = live.filter(one => one.threadId === threadId && one.position > latest);
    return [...since.sort((a, b) => b.position - a.position), ...fetched];
  }, [pages, live, threadId]);
  return { query, messages };
}

const sendFrame =
  (frame: { type: 'typing' | 'message.read'; threadId: string; upTo?: number }): AppThunk =>
  (_dispatch, _getState, { socket }) =>
    void socket.send(frame);

const onSocketOpen =
  (listener: () => void): AppThunk<() => void> =>
  (_dispatch, _getState, { socket }) =>
    socket.listen({ onOpen: listener });

/** Tells the other member how far the thread has been read, while it really is on screen. */
export function useMarkRead(thread: Thread | undefined, upTo: number | undefined, shown: boolean) {
  const dispatch = useAppDispatch();
  const threadId = thread?.unread ? thread.id : undefined;
  useEffect(() => {
    if (!threadId || !upTo || !shown) return;
    const mark = () => {
      if (!isInBackground()) dispatch(sendFrame({ type: 'message.read', threadId, upTo }));
    };
    mark();
    const stops = [onForeground(mark), dispatch(onSocketOpen(mark))];
    return () => stops.forEach(stop => stop());
  }, [dispatch, threadId, upTo, shown]);
}

export function useIsOtherTyping(threadId: string | undefined): boolean {
  const typingAt = useAppSelector(state => selectTypingAt(state, threadId ?? ''));
  const [expiredAt, setExpiredAt] = useState<number>();
  useEffect(() => {
    if (!typingAt) return;
    const timer = setTimeout(() => setExpiredAt(typingAt), typingAt + TYPING_SHOWN_MS - Date.now());
    return () => clearTimeout(timer);
  }, [typingAt]);
  return typingAt !== undefined && typingAt !== expiredAt;
}

/** Returns the function to call on each keystroke. */
export function useSendTyping(threadId: string | undefined): () => void {
  const dispatch = useAppDispatch();
  const sentAt = useRef(0);
  return () => {
    if (!threadId || Date.now() - sentAt.current < TYPING_SENT_EVERY_MS) return;
    sentAt.current = Date.now();
    dispatch(sendFrame({ type: 'typing', threadId }));
  };
}
