import { emailField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { deleteAccount, eraseDeletedMembers } from '../account/deletion';
import { readArguments, withProgram } from './withProgram';

export const deleteAccountCommand = new Command('delete-account')
  .description('delete a member and their records for good')
  .argument('<email>')
  .action(async (address: string) => {
    const { email } = readArguments(z.object({ email: emailField }), { email: address });
    await withProgram(async context => {
      // Not only live members: somebody whose enrolment has ended cannot do this for themselves.
      const member = await context.db
        .selectFrom('users')
        .selectAll()
        .where('email', '=', email)
        .executeTakeFirst();
      if (!member) throw new Error(`No member has the e-mail ${email}.`);
      await deleteAccount(context, member);
      await eraseDeletedMembers(context);
      console.log(`Deleted ${email}.`);
    });
  });
