import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../../../package.json';
import type { Environment } from '../settings';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The command line as real processes. It is bundled first, so that each one starts quickly. */
export async function buildCommandLine() {
  const outfile = here(`../../../.cache/coachfit-${randomUUID()}.js`);
  await build({
    entryPoints: [here('../cli/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });
  const started: (() => Promise<unknown>)[] = [];

  function run(args: string[], env: Environment) {
    const child = spawn(process.execPath, [outfile, ...args], { env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', data => (output += data));
    const finished = once(child, 'close').then(([code]) => ({ code, output }));
    function kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return finished;
    }
    started.push(kill);
    return { child, finished, kill, output: () => output };
  }

  async function serve(env: Environment) {
    const server = run(['serve'], { ...env, PORT: '0' });
    const url = await new Promise<string>((resolve, reject) => {
      server.child.stderr.on('data', data => {
        const address = String(data).match(/running at (\S+)/)?.[1];
        if (address) resolve(address);
      });
      void server.finished.then(({ output }) => reject(new Error(`The server ended: ${output}`)));
    });
    return { ...server, url };
  }

  async function remove() {
    await Promise.all(started.map(kill => kill()));
    rmSync(outfile);
  }
  return { run, serve, remove };
}
