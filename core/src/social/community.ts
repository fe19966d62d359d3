import { z } from 'zod';
import { roleField } from '../accounts';
import { idField, instantField, optional, textField } from '../common';

/** Open reports, from different members, that hide a post until a coach has looked at it. */
export const REPORTS_TO_HIDE = 3;

// `clientId` makes a retry harmless: the second request gets the first one's result.
export const newPostSchema = z.object({
  body: textField(1, 2000, 'Write a post of 1 to 2,000 characters.'),
  imageKey: optional(idField),
  clientId: optional(idField),
});
export type NewPost = z.input<typeof newPostSchema>;

export const newCommentSchema = z.object({
  body: textField(1, 2000, 'Write a comment of 1 to 2,000 characters.'),
  clientId: optional(idField),
});
export type NewComment = z.input<typeof newCommentSchema>;

export const newReportSchema = z.object({
  reason: textField(1, 500, 'Say what is wrong, in up to 500 characters.'),
});

export const decisionSchema = z.object({
  decision: z.enum(['restore', 'remove'], 'Choose restore or remove.'),
});
export type Decision = z.infer<typeof decisionSchema>['decision'];

const writingSchema = z.object({
  id: idField,
  authorId: idField,
  authorName: z.string(),
  authorRole: roleField,
  body: z.string(),
  createdAt: instantField,
});
export type Writing = z.infer<typeof writingSchema>;

export const postSchema = writingSchema.extend({
  imageKey: idField.nullable(),
  hidden: z.boolean(),
  likeCount: z.int(),
  commentCount: z.int(),
  likedByMe: z.boolean(),
  reportedByMe: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** Newest first. Pass `next` as `before` to get the page after. */
export const feedPageSchema = z.object({ posts: z.array(postSchema), next: z.string().nullable() });
export type FeedPage = z.infer<typeof feedPageSchema>;

export const commentSchema = writingSchema.extend({ postId: idField });

export const discussionSchema = z.object({ post: postSchema, comments: z.array(commentSchema) });
export type Discussion = z.infer<typeof discussionSchema>;

/** Posts with open reports. Who reported is never told. */
export const moderationQueueSchema = z.object({
  posts: z.array(postSchema.extend({ reasons: z.array(z.string()) })),
});
export type ModerationQueue = z.infer<typeof moderationQueueSchema>;
