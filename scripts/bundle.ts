// Makes both phones' release bundles with the commands that Xcode and Gradle run.
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { APP, DIST, installed } from './lib/paths';
import { capture, main, tool } from './lib/run';
import { requireSteps } from './lib/steps';

const HERMESC_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// These bundles prove that the code compiles and are not shipped, so any address will do.
const { EXPO_PUBLIC_SERVER_URL = 'https://coachfit.invalid' } = process.env;

async function bundle(platform: string) {
  const hermesc = HERMESC_BUILDS[process.platform];
  if (!hermesc) throw new Error(`Hermes has no compiler for ${process.platform}.`);
  const folder = join(DIST, platform);
  const script = join(folder, 'index.bundle');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await capture(
    tool('expo', [
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', join(APP, 'index.js')],
      ...['--bundle-output', script, '--assets-dest', folder],
    ]),
    { cwd: APP, env: { EXPO_PUBLIC_SERVER_URL } },
  );
  await capture([
    installed('hermes-compiler', 'hermesc', hermesc),
    ...['-O', '-w', '-emit-binary', '-out', join(folder, 'index.hbc'), script],
  ]);
}

const steps = ['android', 'ios'].map(platform => ({
  name: `dist/${platform}/index.hbc`,
  run: () => bundle(platform),
}));

await main(() => requireSteps(steps, 2));
