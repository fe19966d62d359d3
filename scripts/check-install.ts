// Installs the package outside the checkout, from a tarball and from a git URL, and runs it.
// Slow, so CI leaves it out. The git URL installs the last commit, not the working files.
import assert from 'node:assert/strict';
import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { name, version } from '../package.json';
import { ROOT } from './lib/paths';
import { capture, main } from './lib/run';
import { requireSteps } from './lib/steps';

const BUILD_TOOLS = ['react-native', 'expo', 'typescript', 'patch-package'];

function printedAddress(server: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [server.stdout, server.stderr]) {
      stream.on('data', text => {
        output += text;
        const [, address] = /is running at (\S+)\n/.exec(output) ?? [];
        if (address) resolve(address);
      });
    }
    server.on('close', () => reject(new Error(`The server stopped before it served.\n${output}`)));
  });
}

async function download(address: string, path: string): Promise<string> {
  const reply = await fetch(new URL(path, address));
  assert.equal(reply.status, 200, `GET ${path} answered ${reply.status}`);
  return reply.text();
}

async function checkServes(folder: string, command: string, settings: NodeJS.ProcessEnv = {}) {
  const server = spawn(join(folder, 'node_modules/.bin/coachfit'), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    timeout: 120_000,
  });
  const stopped = once(server, 'exit');
  try {
    const address = await printedAddress(server);
    await download(address, '/health');
    const [, script] = /<script src="([^"]+)"/.exec(await download(address, '/')) ?? [];
    assert.ok(script, `coachfit ${command} serves no web app`);
    assert.doesNotMatch(await download(address, script), /^<!doctype/i);
  } finally {
    server.kill();
    await stopped;
  }
}

async function checkInstall(folder: string, source: string) {
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await capture(['npm', 'install', '--no-audit', '--no-fund', source], { cwd: folder });
  const extras = BUILD_TOOLS.filter(tool => existsSync(join(folder, 'node_modules', tool)));
  assert.deepEqual(extras, [], `The install pulled in ${extras.join(', ')}`);
  await checkServes(folder, 'demo');
  await checkServes(folder, 'serve', { MAIL_DIR: join(folder, 'mail') });
}

await main(async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'coachfit-install-'));
  const fromTarball = async () => {
    await capture(['npm', 'pack', '--pack-destination', scratch]);
    await checkInstall(join(scratch, 'tarball'), join(scratch, `${name}-${version}.tgz`));
  };
  const fromGit = () => checkInstall(join(scratch, 'git'), `git+${pathToFileURL(ROOT)}`);
  try {
    await requireSteps(
      [
        { name: 'Install from a tarball', run: fromTarball },
        { name: 'Install from a git URL', run: fromGit },
      ],
      2,
    );
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
});
