import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { createBackup } from '../backup/createBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { SQLITE_FILE } from '../db/database';
import { readSettings, settingsSchema } from '../settings';
import { withProgram } from './withProgram';

export const backupCommand = new Command('backup')
  .description('save the database, photos and key into BACKUP_DIR, and print the path')
  .action(async () => {
    const { DATA_DIR, DATABASE_URL } = readSettings(settingsSchema, process.env);
    // A scheduled backup with the wrong settings must fail, and not save an empty program.
    if (!existsSync(DATABASE_URL ? DATA_DIR : join(DATA_DIR, SQLITE_FILE))) {
      throw new Error(`There is no program in ${DATA_DIR}. Use the same settings as the server.`);
    }
    await withProgram(async context => console.log(await createBackup(context)));
  });

export const restoreCommand = new Command('restore')
  .description('put a backup in place, while no server is running')
  .argument('<file>')
  .option('--replace', 'overwrite the data that is there')
  .action(async (file: string, options: { replace?: boolean }) => {
    const { createdAt, hasOtherKey } = await restoreBackup(process.env, file, options);
    console.log(`Restored the backup of ${createdAt}. Phones will send what they logged since.`);
    if (hasOtherKey) {
      console.error(
        "SECRET_KEY is not the backup's key. Before serving, set it to the archive's secret.key, or members must sign in and link their wearables again.",
      );
    }
  });
