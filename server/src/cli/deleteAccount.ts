import { emailField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { deleteAccount, eraseDeletedMembers } from '../account/deletion';
import { readArguments, requireAccount, withProgram } from './withProgram';

export const deleteAccountCommand = new Command('delete-account')
  .description('delete a member and their records for good')
  .argument('<email>')
  .action(async (address: string) => {
    const { email } = readArguments(z.object({ email: emailField }), { email: address });
    await withProgram(async context => {
      await deleteAccount(context, await requireAccount(context.db, email));
      await eraseDeletedMembers(context);
      console.log(`Deleted ${email}.`);
    });
  });
