import { emailField } from '@coachfit/core';
import { Command } from 'commander';
import { z } from 'zod';
import { handOver } from '../account/handOver';
import { readArguments, requireCoach, withProgram } from './withProgram';

const argumentsSchema = z.object({
  from: emailField,
  to: emailField,
  patient: emailField.optional(),
});

export const handOverCommand = new Command('hand-over')
  .description("give a coach's patients to another coach")
  .argument('<from>', "the present coach's e-mail")
  .argument('<to>', "the new coach's e-mail")
  .option('--patient <email>', 'only this patient')
  .action(async (fromAddress: string, toAddress: string, options: object) => {
    const given = readArguments(argumentsSchema, { ...options, from: fromAddress, to: toAddress });
    await withProgram(async ({ db }) => {
      const [from, to] = [await requireCoach(db, given.from), await requireCoach(db, given.to)];
      const count = await handOver(db, { from, to, patientEmail: given.patient });
      if (given.patient && count === 0) {
        throw new Error(`${given.patient} is not a patient of ${from.email}.`);
      }
      console.log(`Handed ${count} ${count === 1 ? 'patient' : 'patients'} over to ${to.email}.`);
    });
  });
