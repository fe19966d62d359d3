import { REPORTS_TO_HIDE } from '@coachfit/core';
import { v7 as timeOrderedId } from 'uuid';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';
import { releaseImage, requireOwnImage } from '../media/images';
import { openReports, postGone, requirePost } from './queries';

interface Draft {
  body: string;
  clientId: string | null;
  createdAt?: string;
}

const stamped = (context: Context, author: Member, draft: Draft) => ({
  id: timeOrderedId(),
  authorId: author.id,
  createdAt: context.now().toISOString(),
  ...draft,
});

/** Runs `work` while the post can be neither deleted nor judged by anybody else. */
function withPost<Result>(
  { db }: Context,
  member: Member,
  postId: string,
  work: (tx: Db, post: { authorId: string; imageKey: string | null }) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async tx => {
    const post = await tx
      .updateTable('posts')
      .set(({ ref }) => ({ hidden: ref('hidden') }))
      .where('id', '=', postId)
      .returningAll()
      .executeTakeFirst();
    const mayTouchHidden = member.role === 'coach' || member.id === post?.authorId;
    if (!post || (post.hidden && !mayTouchHidden)) throw postGone();
    return work(tx, post);
  });
}

export const createPost = (
  context: Context,
  author: Member,
  { imageKey, ...draft }: Draft & { imageKey: string | null },
) =>
  inTransaction(context.db, async tx => {
    await requireOwnImage(tx, author, imageKey);
    const fresh = { ...stamped(context, author, draft), imageKey, hidden: false };
    const post = await tx
      .insertInto('posts')
      .values(fresh)
      .onConflict(conflict =>
        conflict.columns(['authorId', 'clientId']).doUpdateSet({ authorId: author.id }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    // The reply to the first try was lost, and the text may have been edited since. A reported
    // post stays as it was, so that what a coach judges is what members saw.
    const reports = tx.selectFrom('reports').select('id').where('postId', '=', post.id);
    if (post.id !== fresh.id && !(await reports.executeTakeFirst())) {
      await tx
        .updateTable('posts')
        .set({ body: draft.body, imageKey })
        .where('id', '=', post.id)
        .execute();
      await releaseImage(context, tx, post.imageKey);
    }
    return requirePost(tx, author, post.id);
  });

export const addComment = (context: Context, author: Member, postId: string, draft: Draft) =>
  withPost(context, author, postId, tx =>
    tx
      .insertInto('comments')
      .values({ ...stamped(context, author, draft), postId })
      .onConflict(conflict =>
        conflict.columns(['authorId', 'clientId']).doUpdateSet({ body: draft.body }),
      )
      .returning('id')
      .executeTakeFirstOrThrow(),
  );

export const setLike = (context: Context, member: Member, postId: string, liked: boolean) =>
  withPost(context, member, postId, async tx => {
    const like = { postId, userId: member.id };
    await tx
      .deleteFrom('likes')
      .where(eb => eb.and(like))
      .execute();
    if (liked) await tx.insertInto('likes').values(like).execute();
  });

export function requireAuthorOrCoach(member: Member, authorId: string): void {
  if (member.id !== authorId && member.role !== 'coach') {
    throw new Refusal(403, 'You can only delete what you wrote.');
  }
}

export const deletePost = (context: Context, member: Member, postId: string) =>
  withPost(context, member, postId, async (tx, post) => {
    requireAuthorOrCoach(member, post.authorId);
    await tx.deleteFrom('posts').where('id', '=', postId).execute();
    await releaseImage(context, tx, post.imageKey);
  });

const setHidden = (tx: Db, postId: string, hidden: boolean) =>
  tx.updateTable('posts').set({ hidden }).where('id', '=', postId).execute();

export const reportPost = (context: Context, reporter: Member, postId: string, reason: string) =>
  withPost(context, reporter, postId, async (tx, post) => {
    if (post.authorId === reporter.id) {
      throw new Refusal(400, 'This is your own post. You can delete it instead.');
    }
    const report = { reason, status: 'open' } as const;
    await tx
      .insertInto('reports')
      .values({ id: timeOrderedId(), postId, reporterId: reporter.id, ...report })
      .onConflict(conflict => conflict.columns(['postId', 'reporterId']).doUpdateSet(report))
      .execute();
    const open = await openReports(tx).select('id').where('postId', '=', postId).execute();
    if (open.length >= REPORTS_TO_HIDE) await setHidden(tx, postId, true);
  });

export const restorePost = (context: Context, coach: Member, postId: string) =>
  withPost(context, coach, postId, async tx => {
    const reports = tx.updateTable('reports').where('postId', '=', postId);
    await reports.set({ status: 'resolved' }).execute();
    await setHidden(tx, postId, false);
  });
