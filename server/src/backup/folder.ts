import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@coachfit/core';
import type { Context } from '../context';
import type { Settings } from '../settings';

// Everything in the backup folder is named `coachfit-<time><ending>`, and expires by that time.

export const BACKUP_DAYS = 30;
export const EXPIRY_CHECK_MS = 30 * MINUTE_MS;

const ARCHIVE = '.tar.gz';
const DELETION = '.deleted-';
const SCRATCH = '.partial-';
const LIFETIMES_MS = {
  // Removed a little early, so that none outlives its days between two checks.
  [ARCHIVE]: BACKUP_DAYS * DAY_MS - 2 * EXPIRY_CHECK_MS,
  [DELETION]: (BACKUP_DAYS + 1) * DAY_MS,
  [SCRATCH]: DAY_MS,
};
const NAME = /^coachfit-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)(.+)$/;

type Place = Pick<Context, 'settings' | 'now'>;

export const backupFolder = ({ BACKUP_DIR, DATA_DIR }: Settings) =>
  BACKUP_DIR ?? join(DATA_DIR, 'backups');

async function newPath({ settings, now }: Place, ending: string): Promise<string> {
  const folder = backupFolder(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return join(folder, `coachfit-${now().toISOString().replaceAll(':', '')}${ending}`);
}

async function readEntries(folder: string, kind: string) {
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names.flatMap(name => {
    const [, hour, minute, second, ending] = name.match(NAME) ?? [];
    if (!ending?.startsWith(kind)) return [];
    const madeMs = Date.parse(`${hour}:${minute}:${second}`);
    return { path: join(folder, name), madeMs, rest: ending.slice(kind.length) };
  });
}

export const newArchivePath = (place: Place) => newPath(place, ARCHIVE);

export async function withScratchFolder<Result>(
  place: Place,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  const scratch = await mkdtemp(await newPath(place, SCRATCH));
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }));
}

/** Leaves the member's id beside the backups that still hold them, for a restore to find. */
export async function noteDeletion(place: Place, memberId: string): Promise<void> {
  await writeFile(await newPath(place, DELETION + memberId), '', { mode: 0o600, flush: true });
}

export const readDeletions = async (folder: string): Promise<string[]> =>
  (await readEntries(folder, DELETION)).map(({ rest }) => rest);

export async function removeExpired({ settings, now }: Place): Promise<void> {
  for (const [kind, lifetimeMs] of Object.entries(LIFETIMES_MS)) {
    for (const { path, madeMs } of await readEntries(backupFolder(settings), kind)) {
      if (now().getTime() - madeMs >= lifetimeMs) await rm(path, { recursive: true, force: true });
    }
  }
}
