import { capture, tool } from './run';
import type { Step } from './steps';

const ESLINT = ['.', '--ext', '.ts,.tsx,.js,.mjs,.cjs', '--max-warnings', '0'];

export const LINT_STEPS: Step[] = [
  { name: 'ESLint', run: () => capture(tool('eslint', ESLINT)) },
  { name: 'Prettier', run: () => capture(tool('prettier', ['--check', '.'])) },
];

export const TYPE_STEPS: Step[] = ['app', 'server', 'core', 'scripts'].map(project => ({
  name: `Types of ${project}`,
  run: () => capture(tool('typescript', ['-p', project], 'tsc')),
}));
