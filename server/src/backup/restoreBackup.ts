import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { eraseDeletedMembers } from '../account/deletion';
import type { Context } from '../context';
import { SQLITE_FILE } from '../db/database';
import { errorCode } from '../errors';
import { KEY_FILE } from '../keys';
import { MEDIA_FOLDER } from '../media/files';
import { sweepImages } from '../media/images';
import { openProgram } from '../program';
import { readSettings, settingsSchema, type Environment } from '../settings';
import { checkArchive, unpack } from './archive';
import { holdsData, replaceTables } from './dump';
import { engineFor } from './engines';
import { backupFolder, readDeletions, withScratchFolder } from './folder';
import { catchUpMembership, readMembership } from './membership';

interface RestoreOptions {
  /** Allows a database that holds data to be overwritten. */
  replace?: boolean;
  now?(): Date;
}

interface Restored {
  createdAt: string;
  /** SECRET_KEY is set, and is not the key in the backup. */
  hasOtherKey: boolean;
}

function explainUnreadable(error: unknown): never {
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(errorCode(error))) throw error;
  throw new Error(`The database is damaged. Move ${SQLITE_FILE}* out of DATA_DIR, then restore.`);
}

/** No row names such a file any more, so nothing else would ever delete it. */
async function removeLaterImages(media: string, restoredMedia: string): Promise<void> {
  const names = existsSync(media) ? await readdir(media, { recursive: true }) : [];
  for (const name of names.filter(each => each.endsWith('.jpg'))) {
    if (!existsSync(join(restoredMedia, name))) await rm(join(media, name));
  }
}

async function restoreKey({ settings }: Context, secret: string): Promise<void> {
  if (settings.SECRET_KEY) return;
  await writeFile(join(settings.DATA_DIR, KEY_FILE), secret, { mode: 0o600, flush: true });
}

/** The database changes in one transaction, so a restore that fails can simply be run again. */
export async function restoreBackup(
  environment: Environment,
  path: string,
  { replace = false, now = () => new Date() }: RestoreOptions = {},
): Promise<Restored> {
  const settings = readSettings(settingsSchema, environment);
  const engine = engineFor(settings);
  await checkArchive(path);

  return withScratchFolder({ settings, now }, async scratch => {
    const manifest = await unpack(path, scratch, now());
    const secret = await readFile(join(scratch, KEY_FILE), 'utf8');
    const [media, restoredMedia] = [
      join(settings.DATA_DIR, MEDIA_FOLDER),
      join(scratch, MEDIA_FOLDER),
    ];
    const notes = await Promise.all([backupFolder(settings), dirname(path)].map(readDeletions));

    const { context, close } = await openProgram(environment, { isAlone: true, now });
    try {
      await engine.alone(context.db, async tx => {
        if (!replace && (await holdsData(tx, engine))) {
          throw new Error('The database already holds data. Add --replace to overwrite it.');
        }
        const replaced = await readMembership(tx);
        await replaceTables(tx, engine, scratch, manifest);
        await catchUpMembership(context, tx, replaced, new Set(notes.flat()));
        if (existsSync(restoredMedia)) await cp(restoredMedia, media, { recursive: true });
      });
      await restoreKey(context, secret);
      await removeLaterImages(media, restoredMedia);
      await eraseDeletedMembers(context);
      await sweepImages(context);
    } finally {
      await close();
    }
    const hasOtherKey = (settings.SECRET_KEY ?? secret) !== secret;
    return { createdAt: manifest.createdAt, hasOtherKey };
  }).catch(explainUnreadable);
}
