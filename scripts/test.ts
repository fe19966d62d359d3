import { mkdirSync, rmSync } from 'node:fs';
import { LINT_STEPS, TYPE_STEPS } from './lib/staticChecks';
import { runSteps } from './lib/steps';
import { REPORTS, SUITES } from './lib/suites';
import { buildWeb } from './lib/webBuild';

rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });

const checks = [{ name: 'Web build', run: buildWeb }, ...LINT_STEPS, ...TYPE_STEPS];
const failedChecks = await runSteps(checks, 2);
// One suite at a time: each has two workers of its own, and a starved browser test times out.
const failedSuites = await runSteps(SUITES);

// A failed check, or a suite that broke without naming a test, counts as one failure.
let passed = 0;
let failed = failedChecks.length;
for (const suite of SUITES) {
  const tally = suite.tally();
  passed += tally.passed;
  failed += Math.max(tally.failed, failedSuites.includes(suite) ? 1 : 0);
}

for (const step of [...failedChecks, ...failedSuites]) console.log(`Failed: ${step.name}`);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
