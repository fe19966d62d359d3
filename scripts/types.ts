import { main } from './lib/run';
import { TYPE_STEPS } from './lib/staticChecks';
import { requireSteps } from './lib/steps';

await main(() => requireSteps(TYPE_STEPS, 2));
