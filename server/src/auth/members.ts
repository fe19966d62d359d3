import { randomUUID } from 'node:crypto';
import { DEFAULT_REMINDER_MINUTES, type User } from '@coachfit/core';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { UsersTable } from './tables';

export type Member = Selectable<UsersTable>;
export type NewMember = Pick<Member, 'role' | 'email' | 'displayName'> & Partial<Member>;

/** Those who are in the program now: the start of any query about members. */
export const liveMembers = (db: Db) =>
  db.selectFrom('users').where('users.endedAt', 'is', null).where('users.deletedAt', 'is', null);

export const findMember = (db: Db, id: string): Promise<Member | undefined> =>
  liveMembers(db).selectAll().where('id', '=', id).executeTakeFirst();

export const findMemberByEmail = (db: Db, email: string): Promise<Member | undefined> =>
  liveMembers(db).selectAll().where('email', '=', email).executeTakeFirst();

export const createMember = (context: Context, member: NewMember, db = context.db) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      unitSystem: 'metric',
      timeZone: 'UTC',
      hasSignedIn: member.onboarded ?? false,
      onboarded: false,
      reminderMin: DEFAULT_REMINDER_MINUTES,
      notifyWorkouts: true,
      notifyActivities: true,
      notifyAppointments: true,
      notifyMessages: true,
      createdAt: context.now().toISOString(),
      ...member,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/** A member as their own app knows them. The route's schema leaves out the rest of the row. */
export async function toUser(db: Db, member: Member): Promise<User> {
  const coach = member.coachId ? await findMember(db, member.coachId) : undefined;
  return { ...member, coachName: coach?.displayName ?? null };
}
