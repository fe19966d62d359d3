import {
  commentSchema,
  decisionSchema,
  discussionSchema,
  feedPageSchema,
  idField,
  moderationQueueSchema,
  newCommentSchema,
  newPostSchema,
  newReportSchema,
  postSchema,
} from '@coachfit/core';
import { z } from 'zod';
import { spendAllowance } from '../allowances';
import type { Context } from '../context';
import { NOT_FOUND, Refusal } from '../errors';
import type { Api } from '../http/api';
import {
  addComment,
  createPost,
  deletePost,
  reportPost,
  requireAuthorOrCoach,
  restorePost,
  setLike,
} from './actions';
import { readFeed, readModerationQueue, requirePost, selectComments } from './queries';

const config = { access: 'member' } as const;
const params = z.object({ id: idField });

export function communityRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/posts',
    {
      config,
      schema: {
        querystring: z.object({ before: idField.optional() }),
        response: { 200: feedPageSchema },
      },
    },
    ({ member, query }) => readFeed(db, member, query.before),
  );

  api.post(
    '/posts',
    { config, schema: { body: newPostSchema, response: { 200: postSchema } } },
    ({ member, body }) => {
      spendAllowance(context, member, 'posts');
      return createPost(context, member, body);
    },
  );

  api.get(
    '/posts/:id',
    { config, schema: { params, response: { 200: discussionSchema } } },
    async ({ member, params: { id } }) => ({
      post: await requirePost(db, member, id),
      comments: await selectComments(db).where('postId', '=', id).execute(),
    }),
  );

  api.delete('/posts/:id', { config, schema: { params } }, async (request, reply) => {
    await deletePost(context, request.member, request.params.id);
    return reply.code(204).send();
  });

  api.route({
    method: ['PUT', 'DELETE'],
    url: '/posts/:id/like',
    config,
    schema: { params },
    async handler({ member, method, params: { id } }, reply) {
      await setLike(context, member, id, method === 'PUT');
      return reply.code(204).send();
    },
  });

  api.post(
    '/posts/:id/comments',
    { config, schema: { params, body: newCommentSchema, response: { 200: commentSchema } } },
    async request => {
      spendAllowance(context, request.member, 'comments');
      const { id } = await addComment(context, request.member, request.params.id, request.body);
      return selectComments(db).where('comments.id', '=', id).executeTakeFirstOrThrow();
    },
  );

  api.delete('/comments/:id', { config, schema: { params } }, async (request, reply) => {
    const { id } = request.params;
    const comment = await selectComments(db).where('comments.id', '=', id).executeTakeFirst();
    if (!comment) throw new Refusal(404, NOT_FOUND);
    requireAuthorOrCoach(request.member, comment.authorId);
    await db.deleteFrom('comments').where('id', '=', id).execute();
    return reply.code(204).send();
  });

  api.post(
    '/posts/:id/reports',
    { config, schema: { params, body: newReportSchema } },
    async ({ member, params: { id }, body }, reply) => {
      spendAllowance(context, member, 'reports');
      await reportPost(context, member, id, body.reason);
      return reply.code(204).send();
    },
  );

  api.get(
    '/moderation',
    { config: { access: 'coach' }, schema: { response: { 200: moderationQueueSchema } } },
    ({ member }) => readModerationQueue(db, member),
  );

  api.post(
    '/moderation/:id',
    { config: { access: 'coach' }, schema: { params, body: decisionSchema } },
    async ({ member, params: { id }, body }, reply) => {
      await (body.decision === 'restore' ? restorePost : deletePost)(context, member, id);
      return reply.code(204).send();
    },
  );
}
