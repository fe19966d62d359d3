import { sumBy, type Thread } from '@coachfit/core';
import { useMemo } from 'react';
import { useThreadsQuery } from './api';

const NO_THREADS: Thread[] = [];

/** The socket keeps the list current, so showing it somewhere new need not fetch it again. */
export const useThreads = (): Thread[] =>
  useThreadsQuery(undefined, { refetchOnMountOrArgChange: false }).data?.threads ?? NO_THREADS;

export const useUnreadCount = (): number => sumBy(useThreads(), thread => thread.unread);

export function useUnreadByPatient(): Record<string, number> {
  const threads = useThreads();
  return useMemo(
    () => Object.fromEntries(threads.map(({ patientId, unread }) => [patientId, unread])),
    [threads],
  );
}
