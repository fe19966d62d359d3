import { main } from './lib/run';
import { LINT_STEPS } from './lib/staticChecks';
import { requireSteps } from './lib/steps';

await main(() => requireSteps(LINT_STEPS, 2));
