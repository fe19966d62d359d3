import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { DAY_MS } from '@coachfit/core';
import { create, extract } from 'tar';
import { z } from 'zod';
import { MIGRATIONS } from '../db/migrations';
import { errorCode } from '../errors';
import { BACKUP_DAYS } from './folder';

const FORMAT = 1;
const MANIFEST_FILE = 'manifest.json';
const FROM_LATER_RELEASE = 'That backup was made by a later release. Update CoachFit first.';

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  /** The schema that the rows fit. A later release rebuilds it, loads them and migrates on. */
  migrations: z.array(z.string()).nonempty(),
  tables: z.array(z.string().regex(/^\w+$/)),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const tableFile = (folder: string, table: string) => join(folder, `${table}.jsonl`);

/** Turns the folder into the archive at `path`, which appears whole or not at all. */
export async function pack(folder: string, manifest: Manifest, path: string): Promise<void> {
  const text = JSON.stringify({ format: FORMAT, ...manifest });
  await writeFile(join(folder, MANIFEST_FILE), text, { mode: 0o600 });
  const names = await readdir(folder);
  const draft = join(folder, 'archive');
  await pipeline(
    create({ cwd: folder, portable: true, strict: true }, names),
    createGzip(),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  );
  await rename(draft, path);
}

function refuseDamaged(error: unknown): never {
  throw new Error('That file is damaged, or is not a CoachFit backup. Nothing was changed.', {
    cause: error,
  });
}

/** Reads the file to its end, where gzip keeps a checksum of all that it holds. */
export async function checkArchive(path: string): Promise<void> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  await pipeline(createReadStream(path), createGunzip(), nowhere).catch(error => {
    if (errorCode(error).startsWith('Z_')) refuseDamaged(error);
    throw errorCode(error) === 'ENOENT' ? new Error(`There is no file at ${path}.`) : error;
  });
}

/** Unpacks an archive into the folder, and refuses one that must not be restored. */
export async function unpack(path: string, folder: string, now: Date): Promise<Manifest> {
  await extract({
    file: path,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
  }).catch(error => {
    throw errorCode(error).startsWith('TAR_') ? refuseDamaged(error) : error;
  });
  const described = await readFile(join(folder, MANIFEST_FILE), 'utf8')
    .then(text => z.looseObject({ format: z.int() }).parse(JSON.parse(text)))
    .catch(refuseDamaged);
  if (described.format > FORMAT) throw new Error(FROM_LATER_RELEASE);
  const manifest = await manifestSchema.parseAsync(described).catch(refuseDamaged);
  if (!manifest.migrations.every(name => name in MIGRATIONS)) throw new Error(FROM_LATER_RELEASE);
  if (now.getTime() - Date.parse(manifest.createdAt) >= BACKUP_DAYS * DAY_MS) {
    throw new Error(
      `That backup has expired. After ${BACKUP_DAYS} days it may hold members who have since been deleted.`,
    );
  }
  return manifest;
}
