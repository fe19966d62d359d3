import { emailField, nameField, roleField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { inviteMember, type Invited } from '../auth/enrolment';
import { readArguments, requireCoach, withProgram } from './withProgram';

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

export const inviteCommand = new Command('invite')
  .description('create a coach or a patient, or invite one again')
  .argument('<email>')
  .requiredOption('--name <name>', 'the name that other members see')
  .option('--role <role>', 'patient or coach')
  .option('--coach <email>', "the patient's coach")
  .action(async (address: string, options: object) => {
    const given = readArguments(argumentsSchema, { ...options, email: address });
    const { email, name: displayName } = given;
    await withProgram(async context => {
      const coach = given.coach ? await requireCoach(context.db, given.coach) : null;
      const { member, isNew, mail } = await inviteMember(context, { email, displayName, coach });
      console.log(
        `Invited ${email}${isNew ? '' : ' again'} as a ${member.role}. ${MAIL_NOTES[mail]}`,
      );
    });
  });
