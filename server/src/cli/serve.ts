import { Command } from 'commander';
import { openProgram } from '../program';
import { readSettings, settingsSchema } from '../settings';
import { runUntilStopped } from './runUntilStopped';

export const serveCommand = new Command('serve')
  .description('run a real program')
  .action(async () => {
    const { SMTP_URL, MAIL_DIR } = readSettings(settingsSchema, process.env);
    if (!SMTP_URL && !MAIL_DIR) {
      throw new Error('Members sign in with e-mailed codes, so set SMTP_URL or MAIL_DIR.');
    }
    const url = await runUntilStopped(await openProgram(process.env));
    // Standard output is the JSON log.
    console.error(`CoachFit is running at ${url}`);
  });
