import { emailField, firstProblem, nameField, roleField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { inviteMember, type Invited } from '../auth/enrolment';
import { findMemberByEmail } from '../auth/members';
import type { Db } from '../db/database';
import { openProgram } from '../program';

const argumentsSchema = z
  .object({
    email: emailField,
    name: nameField,
    role: roleField.default('patient'),
    coach: emailField.optional(),
  })
  .refine(
    ({ role, coach }) => (role === 'coach') === (coach === undefined),
    'Give either --role coach for a coach, or --coach EMAIL for a patient.',
  );

const MAIL_NOTES: Record<Invited['mail'], string> = {
  sent: 'An invitation was e-mailed.',
  failed: 'The invitation could not be e-mailed, so check the mail settings.',
  notSetUp: 'Mail is not set up here, so tell them to sign in with that address.',
};

async function requireCoach(db: Db, email: string) {
  const coach = await findMemberByEmail(db, email);
  if (coach?.role === 'coach') return coach;
  throw new Error(`No coach has the e-mail ${email}. Invite them first, with --role coach.`);
}

export const inviteCommand = new Command('invite')
  .description('create a coach or a patient, or invite one again')
  .argument('<email>')
  .requiredOption('--name <name>', 'the name that other members see')
  .option('--role <role>', 'patient or coach')
  .option('--coach <email>', "the patient's coach")
  .action(async (address: string, options: object) => {
    const given = argumentsSchema.safeParse({ ...options, email: address });
    if (!given.success) throw new Error(firstProblem(given.error));
    const { email, name: displayName, coach: coachEmail } = given.data;

    const { context, close } = await openProgram(process.env);
    try {
      const coach = coachEmail ? await requireCoach(context.db, coachEmail) : null;
      const { member, isNew, mail } = await inviteMember(context, { email, displayName, coach });
      console.log(
        `Invited ${email}${isNew ? '' : ' again'} as a ${member.role}. ${MAIL_NOTES[mail]}`,
      );
    } finally {
      await close();
    }
  });
