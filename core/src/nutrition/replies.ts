import { z } from 'zod';
import { dateField, idField } from '../common';
import { FOOD_DAY_STATUSES } from './day';
import { NUTRIENTS, perNutrient } from './nutrients';
import { nutritionTargetSchema } from './records';

const nutrientsSchema = z.object(perNutrient(() => z.number()));

/** The reply of `GET /patients/{id}/nutrition/{date}`. */
export const foodDayReplySchema = z.object({
  date: dateField,
  status: z.enum(FOOD_DAY_STATUSES),
  target: nutrientsSchema.nullable(),
  totals: nutrientsSchema,
  remaining: nutrientsSchema.nullable(),
  incomplete: z.array(z.enum(NUTRIENTS)),
});

/** The body of `POST /patients/{id}/nutrition-targets`, and its reply. */
export const newTargetSchema = nutritionTargetSchema.omit({ setBy: true, setAt: true });
export type NewTarget = z.output<typeof newTargetSchema>;
export const targetReplySchema = nutritionTargetSchema.extend({ id: idField, patientId: idField });
