import { main } from './lib/run';
import { buildWeb, precompressWeb } from './lib/webBuild';

await main(async () => {
  await buildWeb();
  if (process.argv.includes('--precompress')) await precompressWeb();
});
