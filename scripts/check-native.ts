// What can be checked of the native projects without Xcode or the Android SDK.
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../app/package.json';
import { APP, CACHE, installed } from './lib/paths';
import { capture, main, tool } from './lib/run';
import { requireSteps } from './lib/steps';

type Platform = 'android' | 'ios';

function hasNativeCode(name: string, platform: Platform): boolean {
  const folder = installed(name);
  if (platform === 'android') return existsSync(join(folder, 'android'));
  return [folder, join(folder, 'ios')]
    .filter(existsSync)
    .some(place => readdirSync(place).some(file => file.endsWith('.podspec')));
}

async function autolink<Reply>(command: string, platform: string): Promise<Reply> {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await capture(tool('expo-modules-autolinking', args), { cwd: APP }));
}

async function checkAutolinking(platform: Platform) {
  const libraries = await autolink<{ dependencies: object }>('react-native-config', platform);
  const { modules } = await autolink<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linked = [...Object.keys(libraries.dependencies), ...modules.map(one => one.packageName)];
  const missing = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform) && !linked.includes(name),
  );
  if (missing.length > 0) throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
}

async function checkCodegen() {
  const output = join(CACHE, 'codegen');
  rmSync(output, { recursive: true, force: true });
  const script = installed('react-native', 'scripts', 'generate-codegen-artifacts.js');
  await capture([process.execPath, script, '-p', APP, '-t', 'all', '-o', output], { cwd: APP });
  if (readdirSync(output).length === 0) throw new Error('Codegen wrote nothing.');
}

await main(() =>
  requireSteps([
    { name: 'Android autolinking', run: () => checkAutolinking('android') },
    { name: 'iOS autolinking', run: () => checkAutolinking('ios') },
    { name: 'Codegen', run: checkCodegen },
  ]),
);
