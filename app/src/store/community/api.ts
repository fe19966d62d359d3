import type {
  Decision,
  Discussion,
  FeedPage,
  ModerationQueue,
  NewComment,
  NewPost,
} from '@coachfit/core';
import { type ServerCall, serverApi } from '../serverApi';

const POSTS = ['Posts'] as const;

const communityApi = serverApi.enhanceEndpoints({ addTagTypes: POSTS }).injectEndpoints({
  endpoints: build => {
    const change = <Input>(query: (input: Input) => ServerCall) =>
      build.mutation<unknown, Input>({ query, invalidatesTags: POSTS });
    return {
      feed: build.infiniteQuery<FeedPage, void, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.next },
        query: ({ pageParam: before }) => ({ url: '/posts', params: { before } }),
        providesTags: POSTS,
      }),
      discussion: build.query<Discussion, string>({
        query: postId => ({ url: `/posts/${postId}` }),
        providesTags: POSTS,
      }),
      moderationQueue: build.query<ModerationQueue, void>({
        query: () => ({ url: '/moderation' }),
        providesTags: POSTS,
      }),
      createPost: change((data: NewPost) => ({ method: 'POST', url: '/posts', data })),
      deletePost: change((postId: string) => ({ method: 'DELETE', url: `/posts/${postId}` })),
      setLike: change(({ postId, liked }: { postId: string; liked: boolean }) => ({
        method: liked ? 'PUT' : 'DELETE',
        url: `/posts/${postId}/like`,
      })),
      addComment: change(({ postId, ...data }: NewComment & { postId: string }) => ({
        method: 'POST',
        url: `/posts/${postId}/comments`,
        data,
      })),
      deleteComment: change((id: string) => ({ method: 'DELETE', url: `/comments/${id}` })),
      reportPost: change(({ postId, ...data }: { postId: string; reason: string }) => ({
        method: 'POST',
        url: `/posts/${postId}/reports`,
        data,
      })),
      decide: change(({ postId, ...data }: { postId: string; decision: Decision }) => ({
        method: 'POST',
        url: `/moderation/${postId}`,
        data,
      })),
    };
  },
});

export const {
  useFeedInfiniteQuery,
  useDiscussionQuery,
  useModerationQueueQuery,
  useCreatePostMutation,
  useDeletePostMutation,
  useSetLikeMutation,
  useAddCommentMutation,
  useDeleteCommentMutation,
  useReportPostMutation,
  useDecideMutation,
} = communityApi;
