#!/usr/bin/env node
import { Command } from 'commander';
import { errorCode } from '../errors';
import { backupCommand, restoreCommand } from './backup';
import { changeEmailCommand } from './changeEmail';
import { deleteAccountCommand } from './deleteAccount';
import { demoCommand } from './demo';
import { handOverCommand } from './handOver';
import { inviteCommand } from './invite';
import { serveCommand } from './serve';

const coachfit = new Command('coachfit')
  .description('The CoachFit server. Settings come from the environment.')
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(inviteCommand)
  .addCommand(changeEmailCommand)
  .addCommand(handOverCommand)
  .addCommand(deleteAccountCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await coachfit.parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message || errorCode(error) : String(error);
  coachfit.error(`coachfit: ${message}`);
}
