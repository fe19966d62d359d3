import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { APP, CACHE, installed, ROOT, WEB_BUILD } from './paths';
import { run, tool } from './run';

const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'core/src'];
const SOURCE_FILES = [
  'app/app.json',
  'app/babel.config.js',
  'app/index.js',
  'app/metro.config.js',
  'package-lock.json',
  'scripts/lib/webBuild.ts',
];
const BUILT_FROM = join(CACHE, 'web-build.sha256');
const COMPRESSIBLE = /\.(js|css|json|wasm)$/;

async function filesUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => join(entry.parentPath, entry.name));
}

async function hashSources(): Promise<string> {
  const nested = await Promise.all(SOURCE_FOLDERS.map(folder => filesUnder(join(ROOT, folder))));
  const files = [...SOURCE_FILES, ...nested.flat().map(file => relative(ROOT, file))];
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of files.filter(name => !name.includes('__tests__')).sort()) {
    hash.update(`${file}\0`).update(await readFile(join(ROOT, file)));
  }
  return hash.digest('hex');
}

async function isBuiltFrom(sources: string): Promise<boolean> {
  if (!existsSync(BUILT_FROM) || !existsSync(join(WEB_BUILD, 'index.html'))) return false;
  return (await readFile(BUILT_FROM, 'utf8')) === sources;
}

/** Builds dist/web, unless it was already built from exactly these sources and settings. */
export async function buildWeb(): Promise<void> {
  const sources = await hashSources();
  if (await isBuiltFrom(sources)) return;

  console.log('Building the web app. The first build takes a minute or two.');
  // Expo only exports to a folder inside the app. A failed build leaves the last one in place.
  const exported = join(APP, '.expo', 'web-export');
  await run(tool('expo', ['export', '--platform', 'web', '--output-dir', exported]), {
    cwd: APP,
    env: { EXPO_NO_DOTENV: '1' },
  });
  await copyFile(
    installed('canvaskit-wasm', 'bin', 'full', 'canvaskit.wasm'),
    join(exported, 'canvaskit.wasm'),
  );
  await rm(join(exported, 'metadata.json'));
  await rm(WEB_BUILD, { recursive: true, force: true });
  await mkdir(join(WEB_BUILD, '..'), { recursive: true });
  await rename(exported, WEB_BUILD);
  await mkdir(CACHE, { recursive: true });
  await writeFile(BUILT_FROM, sources);
}

const ENCODERS = {
  gz: (bytes: Buffer) => promisify(gzip)(bytes),
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
};

/** Puts .br and .gz copies beside the build's large files, for the server to send as they are. */
export async function precompressWeb(): Promise<void> {
  const files = (await filesUnder(WEB_BUILD)).filter(file => COMPRESSIBLE.test(file));
  const jobs = files.flatMap(file =>
    Object.entries(ENCODERS).map(async ([extension, encode]) => {
      const target = `${file}.${extension}`;
      if (existsSync(target)) return;
      await writeFile(`${target}.part`, await encode(await readFile(file)));
      await rename(`${target}.part`, target);
    }),
  );
  await Promise.all(jobs);
}
