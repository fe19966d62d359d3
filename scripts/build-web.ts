import { main } from './lib/run';
import { buildWeb } from './lib/webBuild';

await main(buildWeb);
