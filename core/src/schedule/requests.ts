import { z } from 'zod';
import { reminderMinField } from '../accounts';
import { DAY_MS, MINUTE_MS, optional, textField } from '../common';
import { scheduledItemSchema } from './records';

/** The body that creates or moves an item. A new one with no lead time takes the patient's own. */
export const itemPlanSchema = scheduledItemSchema
  .omit({ status: true })
  .extend({ reminderMin: reminderMinField.optional() })
  .refine(({ kind, planDayId }) => (kind === 'workout') === (planDayId !== null), {
    error: 'A workout needs a day of a plan, and nothing else takes one.',
    path: ['planDayId'],
  });
export type ItemPlan = z.output<typeof itemPlanSchema>;

/** `scheduled` takes back either of the others. */
export const itemMarkSchema = z.object({
  status: z.enum(['scheduled', 'done', 'cancelled'], 'Choose scheduled, done or cancelled.'),
});
export type ItemMark = z.output<typeof itemMarkSchema>;

/** Room for choosing "now", and for a clock that is a little off. */
const GRACE_MS = 5 * MINUTE_MS;
const FURTHEST_MS = 2 * 366 * DAY_MS;

/** Why nothing can be scheduled for that instant, or null. */
export function startProblem(startsAt: string, nowMs: number): string | null {
  const aheadMs = Date.parse(startsAt) - nowMs;
  if (aheadMs < -GRACE_MS) return 'That time has passed. Choose a later one.';
  return aheadMs > FURTHEST_MS ? 'Choose a date within the next two years.' : null;
}

/** The body of `PUT /push-token`. */
export const pushTokenSchema = z.object({
  token: textField(1, 512, 'A push token has 1 to 512 characters.'),
  platform: optional(textField(1, 40, 'A platform has 1 to 40 characters.')),
});
export type PushToken = z.output<typeof pushTokenSchema>;
