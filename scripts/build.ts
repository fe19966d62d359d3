// Builds the installable package: the command line in one file, and the web app beside it.
import { build } from 'esbuild';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { DIST, ROOT } from './lib/paths';
import { main } from './lib/run';
import { buildWeb, precompressWeb } from './lib/webBuild';

await main(async () => {
  await build({
    entryPoints: [join(ROOT, 'server/src/cli/main.ts')],
    outfile: join(DIST, 'coachfit.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await buildWeb();
  await precompressWeb();
});
