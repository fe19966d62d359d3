import { firstProblem } from '@coachfit/core';
import type { z } from 'zod';
import { findMemberByEmail } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { openProgram } from '../program';

/** Runs a one-off command on the program's data, whether or not a server is using it too. */
export async function withProgram(work: (context: Context) => Promise<void>): Promise<void> {
  const { context, close } = await openProgram(process.env);
  try {
    await work(context);
  } finally {
    await close();
  }
}

export function readArguments<Parsed>(schema: z.ZodType<Parsed>, given: object): Parsed {
  const result = schema.safeParse(given);
  if (!result.success) throw new Error(firstProblem(result.error));
  return result.data;
}

/** Also finds somebody whose enrolment has ended, who can do nothing for themselves. */
export const requireAccount = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Error(`No member has the e-mail ${email}.`));

export async function requireCoach(db: Db, email: string) {
  const coach = await findMemberByEmail(db, email);
  if (coach?.role === 'coach') return coach;
  throw new Error(`No coach has the e-mail ${email}. Invite them first, with --role coach.`);
}
