import { emailField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { changeEmail, mailEmailChanged } from '../auth/enrolment';
import { readArguments, requireAccount, withProgram } from './withProgram';

const argumentsSchema = z
  .object({ from: emailField, to: emailField })
  .refine(({ from, to }) => from !== to, 'The new e-mail is the same as the present one.');

export const changeEmailCommand = new Command('change-email')
  .description("move a member's account to another e-mail, and sign them out everywhere")
  .argument('<from>', 'the present e-mail')
  .argument('<to>', 'the new e-mail')
  .action(async (fromAddress: string, toAddress: string) => {
    const { from, to } = readArguments(argumentsSchema, { from: fromAddress, to: toAddress });
    await withProgram(async context => {
      const member = await requireAccount(context.db, from);
      await changeEmail(context, { member, email: to, by: 'operator' });
      console.log(`Moved the account to ${to}. Tell them to sign in with that address.`);
      if (member.hasSignedIn && (await mailEmailChanged(context, from)) !== 'sent') {
        console.error(`${from} could not be told, so check the mail settings.`);
      }
    });
  });
