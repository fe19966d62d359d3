import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from '../context';
import { MIGRATIONS } from '../db/migrations';
import { errorCode } from '../errors';
import { KEY_FILE, readSecret } from '../keys';
import { imagePath, SIZES } from '../media/files';
import type { Settings } from '../settings';
import { pack } from './archive';
import { dumpTables } from './dump';
import { engineFor } from './engines';
import { newArchivePath, removeExpired, withScratchFolder } from './folder';

async function copyImage(settings: Settings, key: string, folder: string): Promise<void> {
  for (const size of SIZES) {
    const copy = imagePath({ ...settings, DATA_DIR: folder }, key, size);
    await mkdir(dirname(copy), { recursive: true, mode: 0o700 });
    await copyFile(imagePath(settings, key, size), copy).catch(error => {
      // Deleted a moment ago, or still being uploaded and so not yet shown anywhere.
      if (errorCode(error) !== 'ENOENT') throw error;
    });
  }
}

/** Saves the program as it stood at one instant, without holding up its servers. Gives the path. */
export async function createBackup(context: Context): Promise<string> {
  const { db, settings } = context;
  await removeExpired(context);
  const createdAt = context.now().toISOString();
  const path = await newArchivePath(context);

  await withScratchFolder(context, async scratch => {
    const { tables, images } = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async tx => ({
        images: await tx.selectFrom('images').select('key').execute(),
        tables: await dumpTables(tx, engineFor(settings), scratch),
      }));
    for (const { key } of images) await copyImage(settings, key, scratch);
    await writeFile(join(scratch, KEY_FILE), readSecret(settings), { mode: 0o600 });
    await pack(scratch, { createdAt, migrations: Object.keys(MIGRATIONS), tables }, path);
  });
  return path;
}
