import { z } from 'zod';
import { idField, textField } from '../common';
import {
  catalogueExercise,
  exerciseSchema,
  planDaySchema,
  planItemSchema,
  planSchema,
} from '../training';

const MAX_PLANNED_EXERCISES = 5000;
const TOO_MANY_EXERCISES = 'A plan has at most 5,000 exercises in all. Split it into two plans.';

export const dayTitleField = textField(1, 80, 'Give each day a name of 1 to 80 characters.');

const itemSchema = planItemSchema.omit({ planDayId: true, order: true }).extend({ id: idField });
export type PlannedItem = z.output<typeof itemSchema>;

const daySchema = planDaySchema.pick({ weekIndex: true, dayIndex: true }).extend({
  id: idField,
  title: dayTitleField,
  items: z.array(itemSchema).max(100, 'A day has at most 100 exercises.'),
});

const areDistinct = (keys: string[]) => new Set(keys).size === keys.length;

/** A whole plan as a coach writes it. Its ids come from the app, so saving twice makes one plan. */
export const planContentSchema = planSchema
  .omit({ coachId: true })
  .extend({
    days: z.array(daySchema).max(52 * 7, 'A plan has at most 52 weeks of 7 days.'),
    /** Those that it uses from outside the catalogue, so that it can go to any patient. */
    exercises: z
      .array(exerciseSchema.extend({ id: idField }))
      .max(MAX_PLANNED_EXERCISES, TOO_MANY_EXERCISES)
      .default([]),
  })
  .superRefine(({ days, exercises }, context) => {
    const items = days.flatMap(day => day.items);
    const ownIds = new Set(exercises.map(({ id }) => id));
    if (items.length > MAX_PLANNED_EXERCISES) {
      context.addIssue(TOO_MANY_EXERCISES);
    }
    if (!areDistinct([...days, ...items].map(({ id }) => id))) {
      context.addIssue('Each day and exercise of a plan needs an id of its own.');
    }
    if (!areDistinct(days.map(day => `${day.weekIndex} ${day.dayIndex}`))) {
      context.addIssue('Two days of that plan are in the same place.');
    }
    if (items.some(({ exerciseId }) => !ownIds.has(exerciseId) && !catalogueExercise(exerciseId))) {
      context.addIssue('We could not find one of those exercises.');
    }
  });
export type PlanContent = z.output<typeof planContentSchema>;

export const planDraftsReplySchema = z.object({
  drafts: z.array(z.object({ id: idField, content: planContentSchema })),
});
export type PlanDraftsReply = z.output<typeof planDraftsReplySchema>;

export const planStatusChangeSchema = z.object({
  status: z.enum(['active', 'archived'], 'Choose active or archived.'),
});
export type PlanStatusChange = z.output<typeof planStatusChangeSchema>;

/** What keeps a plan from being given to a patient, or null. A draft may be unfinished. */
export function unfinishedPart({ status, days }: PlanContent): string | null {
  if (status === 'draft') return null;
  if (days.length === 0) return 'Add at least one day first.';
  const empty = days.find(day => day.items.length === 0);
  return empty
    ? `“${empty.title}” in week ${empty.weekIndex + 1} has no exercises. Add one, or remove the day.`
    : null;
}
