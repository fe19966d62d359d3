import { type FeedPage, groupBy, type ModerationQueue, type Post } from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Db } from '../db/database';
import { Refusal } from '../errors';

const PAGE_SIZE = 20;
const MOST_IN_QUEUE = 100;
const AUTHOR = ['users.displayName as authorName', 'users.role as authorRole'] as const;

export const postGone = () => new Refusal(404, 'That post is no longer here.');

function selectPosts(db: Db, viewer: Member) {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(AUTHOR)
    .select(eb => {
      const count = (table: 'likes' | 'comments' | 'reports') =>
        eb
          .selectFrom(table)
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .whereRef('postId', '=', 'posts.id');
      return [
        count('likes').$asScalar().as('likeCount'),
        count('comments').$asScalar().as('commentCount'),
        count('likes').where('userId', '=', viewer.id).$asScalar().as('ownLikes'),
        count('reports')
          .where('reporterId', '=', viewer.id)
          .where('status', '=', 'open')
          .$asScalar()
          .as('ownReports'),
      ];
    })
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc');
}

type PostRow = Awaited<ReturnType<ReturnType<typeof selectPosts>['execute']>>[number];

const toPost = ({ ownLikes, ownReports, ...post }: PostRow): Post => ({
  ...post,
  likedByMe: ownLikes > 0,
  reportedByMe: ownReports > 0,
});

export async function readFeed(db: Db, viewer: Member, before?: string): Promise<FeedPage> {
  const [createdAt, id = ''] = before?.split('_') ?? [];
  const shown = selectPosts(db, viewer).where('hidden', '=', false);
  const older = createdAt
    ? shown.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('posts.createdAt', 'posts.id'), '<', tuple(createdAt, id)),
      )
    : shown;
  const rows = await older.limit(PAGE_SIZE + 1).execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    posts: rows.slice(0, PAGE_SIZE).map(toPost),
    next: last ? `${last.createdAt}_${last.id}` : null,
  };
}

/** A hidden post exists only for coaches. */
export async function requirePost(db: Db, viewer: Member, id: string): Promise<Post> {
  const row = await selectPosts(db, viewer).where('posts.id', '=', id).executeTakeFirst();
  if (!row || (row.hidden && viewer.role !== 'coach')) throw postGone();
  return toPost(row);
}

export const selectComments = (db: Db) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(AUTHOR)
    .orderBy('comments.createdAt')
    .orderBy('comments.id');

export const openReports = (db: Db) => db.selectFrom('reports').where('status', '=', 'open');

/** Hidden posts come first, since their authors are waiting. */
export async function readModerationQueue(db: Db, coach: Member): Promise<ModerationQueue> {
  const rows = await selectPosts(db, coach)
    // A post stays hidden even if those who reported it have since been erased.
    .where(eb => eb('posts.id', 'in', openReports(db).select('postId')).or('hidden', '=', true))
    .clearOrderBy()
    .orderBy('hidden', 'desc')
    .orderBy('posts.createdAt')
    .limit(MOST_IN_QUEUE)
    .execute();
  const reports = groupBy(await openReports(db).selectAll().execute(), ({ postId }) => postId);
  return {
    posts: rows.map(row => ({
      ...toPost(row),
      reasons: reports.get(row.id)?.map(({ reason }) => reason) ?? [],
    })),
  };
}
