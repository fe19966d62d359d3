import type { InvitedReply } from '@coachfit/core';
import type { Leaving } from '../area';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { afterCommit, inTransaction } from '../db/transactions';
import { errorCode, Refusal } from '../errors';
import { createMember, type Member } from './members';
import { clearSignInLimits } from './signInCodes';

/** Its text has been through `emailField` and `nameField`. With no coach it invites a coach. */
export interface Invitation {
  email: string;
  displayName: string;
  coach: Member | null;
}

export interface Invited {
  member: Member;
  isNew: boolean;
  mail: InvitedReply['mail'];
}

export class EmailTaken extends Refusal {
  constructor(message: string) {
    super(409, message);
  }
}

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

/** Only the database can tell which of two requests for one address came first. */
function refuseTakenEmail(error: unknown): never {
  if (!UNIQUE_VIOLATIONS.includes(errorCode(error))) throw error;
  throw new EmailTaken('That e-mail already belongs to another account.');
}

async function enrol(context: Context, tx: Db, { email, displayName, coach }: Invitation) {
  const role = coach ? 'patient' : 'coach';
  const coachId = coach?.id ?? null;
  // Holding the coach's row makes a repeated request wait for the first one's account.
  await tx.updateTable('users').set({ role: 'coach' }).where('id', '=', coachId).execute();
  const known = await tx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!known) {
    // Until their own phone says otherwise, a patient most likely lives near their coach.
    const place = coach && { timeZone: coach.timeZone };
    const member = await createMember(context, { role, email, displayName, coachId, ...place }, tx);
    return { member, isNew: true };
  }
  if (known.deletedAt) throw new EmailTaken('The account with that e-mail is being deleted.');
  if (known.role !== role) {
    throw new EmailTaken(`That e-mail already belongs to a ${known.role}.`);
  }
  if (known.coachId && known.coachId !== coachId) {
    throw new EmailTaken('That e-mail belongs to a patient of another coach.');
  }
  await clearSignInLimits(tx, known.id);
  // Once they have been through Onboarding, the name is theirs to choose.
  const change = { coachId, endedAt: null, ...(known.onboarded ? {} : { displayName }) };
  await tx.updateTable('users').set(change).where('id', '=', known.id).execute();
  return { member: { ...known, ...change }, isNew: false };
}

async function tryToMail(context: Context, to: string, subject: string, lines: string[]) {
  if (!context.mailer) return 'notSetUp';
  try {
    await context.mailer.send({ to, subject, text: `${lines.join('\n\n')}\n` });
    return 'sent';
  } catch (error) {
    context.reportError(error, `mailing "${subject}"`);
    return 'failed';
  }
}

function mailInvitation(context: Context, member: Member, coach: Member | null) {
  const { PUBLIC_URL } = context.settings;
  const lines = [
    `Hello ${member.displayName},`,
    coach
      ? `Your coach, ${coach.displayName}, has invited you to CoachFit.`
      : 'You have been invited to coach on CoachFit.',
    `Open the CoachFit app${PUBLIC_URL ? `, or ${PUBLIC_URL},` : ''} and enter this e-mail address.`,
    'We will send you a code to sign in with. There is no password to remember.',
  ];
  return tryToMail(context, member.email, 'Welcome to CoachFit', lines);
}

/** Creates the account. Inviting again lifts a sign-in lock and reopens an ended enrolment. */
export async function inviteMember(context: Context, invitation: Invitation): Promise<Invited> {
  const { member, isNew } = await inTransaction(context.db, tx =>
    enrol(context, tx, invitation),
  ).catch(refuseTakenEmail);
  return { member, isNew, mail: await mailInvitation(context, member, invitation.coach) };
}

/** Ends every session, closes every socket, and voids a code that was sent but not yet used. */
async function signOutEverywhere({ bus }: Context, tx: Db, userId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await tx.deleteFrom('signInStates').where('userId', '=', userId).execute();
  afterCommit(tx, () => bus.disconnect(userId));
}

/**
 * Whoever reads the old address may be a stranger, so their access ends with it. Once the member
 * has signed in only the operator may do this, or a coach could take the account for themselves.
 */
export async function changeEmail(
  context: Context,
  { member, email, by }: { member: Member; email: string; by: 'coach' | 'operator' },
): Promise<void> {
  await inTransaction(context.db, async tx => {
    const changed = await tx
      .updateTable('users')
      .set({ email })
      .where('id', '=', member.id)
      .$if(by === 'coach', query => query.where('hasSignedIn', '=', false))
      .returning('id')
      .executeTakeFirst();
    if (!changed) {
      throw new Refusal(
        409,
        'They have already signed in, so only whoever runs your program can change their e-mail.',
      );
    }
    await signOutEverywhere(context, tx, member.id);
  }).catch(refuseTakenEmail);
}

/** An account that is in use must not change hands without a word to its old address. */
export const mailEmailChanged = (context: Context, oldEmail: string) =>
  tryToMail(context, oldEmail, 'Your CoachFit e-mail address has changed', [
    'Your CoachFit account has been moved to another e-mail address, and you have been signed out.',
    'If you did not expect this, tell whoever runs your program.',
  ]);

/** Takes a member out of the program at once: their sessions end and their sockets close. */
export function removeMember(context: Context, leaving: Leaving, db = context.db): Promise<void> {
  const { id } = leaving.member;
  const now = context.now().toISOString();
  const change = leaving.reason === 'accountDeleted' ? { deletedAt: now } : { endedAt: now };
  return inTransaction(db, async tx => {
    await tx.updateTable('users').set(change).where('id', '=', id).execute();
    for (const area of context.areas) await area.onMemberLeaving?.(context, tx, leaving);
    await signOutEverywhere(context, tx, id);
  });
}
