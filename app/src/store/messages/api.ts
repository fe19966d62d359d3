import type { MessagePage, ThreadsReply } from '@coachfit/core';
import { serverApi } from '../serverApi';

export const messagesApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Threads', 'Messages'] })
  .injectEndpoints({
    endpoints: build => ({
      threads: build.query<ThreadsReply, void>({
        query: () => ({ url: '/threads' }),
        providesTags: ['Threads'],
      }),
      messages: build.infiniteQuery<MessagePage, string, number | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => (page.more ? page.messages.at(-1)?.position : undefined),
        },
        query: ({ queryArg: threadId, pageParam: before }) => ({
          url: `/threads/${threadId}/messages`,
          params: { before },
        }),
        providesTags: (_pages, _error, threadId) => [{ type: 'Messages', id: threadId }],
      }),
    }),
  });

export const { useThreadsQuery, useMessagesInfiniteQuery } = messagesApi;
