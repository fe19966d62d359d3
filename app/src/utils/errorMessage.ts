import { firstProblem } from '@coachfit/core';
import { z } from 'zod';
import { translateMessage } from '../locales';
import { reportError } from '../services/crashReports';
import { messageOf } from '../services/errors';

/** What to tell the user about anything that was thrown. */
export const errorMessage = (thrown: unknown): string =>
  translateMessage(thrown instanceof z.ZodError ? firstProblem(thrown) : messageOf(thrown));

/** As `errorMessage`, for the place that catches it: a failure nobody planned for is reported. */
export function explainAndReport(thrown: unknown): string {
  if (!(thrown instanceof z.ZodError)) reportError(thrown);
  return errorMessage(thrown);
}
