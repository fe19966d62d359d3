import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { APP, CACHE } from './paths';
import { run, tool } from './run';
import type { Step } from './steps';

export const REPORTS = join(CACHE, 'test-reports');

export interface Tally {
  passed: number;
  failed: number;
}

export interface Suite extends Step {
  tally: () => Tally;
}

// Vitest writes the same report as Jest.
const jestReport = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number() })
  .transform(report => ({ passed: report.numPassedTests, failed: report.numFailedTests }));

const playwrightReport = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }));

function suite(
  name: string,
  reportSchema: z.ZodType<Tally>,
  runTo: (reportFile: string) => Promise<void>,
): Suite {
  const reportFile = join(REPORTS, `${name.toLowerCase().replace(/\W+/g, '-')}.json`);
  return {
    name,
    run: () => runTo(reportFile),
    tally: () =>
      existsSync(reportFile)
        ? reportSchema.parse(JSON.parse(readFileSync(reportFile, 'utf8')))
        : { passed: 0, failed: 0 },
  };
}

function vitest(name: string, args: string[], databaseUrl: string | undefined): Suite {
  return suite(name, jestReport, report =>
    run(
      tool('vitest', [
        'run',
        '--maxWorkers=2',
        '--reporter=dot',
        '--reporter=json',
        `--outputFile.json=${report}`,
        ...args,
      ]),
      { env: { TEST_DATABASE_URL: databaseUrl } },
    ),
  );
}

const { TEST_DATABASE_URL } = process.env;

export const SUITES: Suite[] = [
  vitest('Core, server and sync tests', [], undefined),
  ...(TEST_DATABASE_URL
    ? [vitest('Server tests on PostgreSQL', ['--project=server'], TEST_DATABASE_URL)]
    : []),
  suite('App tests', jestReport, report =>
    run(tool('jest', ['--ci', '--maxWorkers=2', '--json', `--outputFile=${report}`]), { cwd: APP }),
  ),
  suite('Browser tests', playwrightReport, report =>
    run(tool('@playwright/test', ['test', '--reporter=dot,json'], 'playwright'), {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report, TEST_DATABASE_URL: undefined },
    }),
  ),
];
