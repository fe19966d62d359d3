import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../../..');

/** The real demo server and its sample people, on a free loopback port. Call `stop` when done. */
export async function startDemoServer() {
  const folder = await mkdtemp(join(tmpdir(), 'coachfit-app-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, TZ: process.env.TZ, PORT: '0', DATA_DIR: folder },
  });
  const exited = once(server, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    server.stderr.on('data', text => (output += text));
    server.stdout.on('data', text => {
      const address = /running at (\S+)/.exec(String(text))?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The demo did not start.\n${output}`)));
  });
  async function stop() {
    server.kill();
    await exited;
    await rm(folder, { recursive: true, force: true });
  }
  return { url, stop };
}
