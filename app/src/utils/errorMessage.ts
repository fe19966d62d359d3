import { firstProblem } from '@coachfit/core';
import { z } from 'zod';
import { i18n, translateMessage } from '../locales';

const withMessage = z.object({ message: z.string().min(1) });

/** What to tell the user about anything that was thrown. */
export function errorMessage(thrown: unknown): string {
  if (thrown instanceof z.ZodError) return translateMessage(firstProblem(thrown));
  const message = withMessage.safeParse(thrown).data?.message;
  return message ? translateMessage(message) : i18n.t('common.problem.unknown');
}
