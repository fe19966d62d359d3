import { z } from 'zod';
import {
  dateField,
  idField,
  instantField,
  nameField,
  noteField,
  numberField,
  optional,
  textField,
  wholeNumberField,
} from '../common';
import { recordKind, type Saved } from '../sync/recordKind';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealField = z.enum(MEALS, 'Choose a meal.');
export type Meal = z.infer<typeof mealField>;

export const MAX_ENTRY_KCAL = 5000;
const entryKcalField = numberField(0, MAX_ENTRY_KCAL, 'Enter between 0 and 5,000 kcal.');
/** Null is unknown, as on a quick-add, which is not zero. */
const macroField = optional(numberField(0, 2000, 'Enter between 0 and 2,000 g.'));

/** An amount of one food with what that whole amount holds. */
export const foodPortionSchema = z.object({
  name: nameField,
  amount: numberField(0, 100_000, 'Enter an amount between 0 and 100,000.'),
  unit: textField(1, 80, 'Choose grams or a serving.'),
  kcal: entryKcalField,
  proteinG: macroField,
  carbsG: macroField,
  fatG: macroField,
  /** The table's food or the custom food that it came from. */
  foodId: optional(idField),
});
export type FoodPortion = z.output<typeof foodPortionSchema>;

export const foodEntrySchema = foodPortionSchema.extend({
  date: dateField,
  meal: mealField,
  loggedAt: optional(instantField),
});
export type FoodEntry = Saved<typeof foodEntrySchema>;

export const customFoodSchema = z.object({
  name: nameField,
  basis: z.enum(['per_100g', 'per_serving'], 'Choose per 100 g or per serving.'),
  servingGrams: optional(numberField(0.1, 5000, 'Enter a serving of up to 5,000 g.')),
  kcal: entryKcalField,
  proteinG: macroField,
  carbsG: macroField,
  fatG: macroField,
});
export type CustomFood = Saved<typeof customFoodSchema>;

const SAVED_MEAL_MESSAGE = 'A saved meal holds 1 to 50 foods.';
export const savedMealSchema = z.object({
  name: nameField,
  meal: optional(mealField),
  items: z.array(foodPortionSchema).min(1, SAVED_MEAL_MESSAGE).max(50, SAVED_MEAL_MESSAGE),
});
export type SavedMeal = Saved<typeof savedMealSchema>;

/** The patient's word that a light day is fully logged. Its id is its date. */
export const completeFoodDaySchema = z.object({ date: dateField });

const targetGramsField = wholeNumberField(0, 2000, 'Enter whole grams between 0 and 2,000.');
export const nutritionTargetSchema = z.object({
  kcal: wholeNumberField(1, 10_000, 'Enter whole kcal between 1 and 10,000.'),
  proteinG: targetGramsField,
  carbsG: targetGramsField,
  fatG: targetGramsField,
  effectiveFrom: dateField,
  note: noteField,
  setBy: idField,
  /** Of two targets that start on the same day, the one set later is in force. */
  setAt: instantField,
});
export type NutritionTarget = Saved<typeof nutritionTargetSchema>;

export const NUTRITION_RECORDS = {
  nutritionTarget: recordKind({ schema: nutritionTargetSchema, pushedByPatient: false }),
  customFood: recordKind({ schema: customFoodSchema, pushedByPatient: true }),
  savedMeal: recordKind({ schema: savedMealSchema, pushedByPatient: true }),
  foodEntry: recordKind({
    schema: foodEntrySchema,
    pushedByPatient: true,
    filedUnder: entry => entry.date,
  }),
  completeFoodDay: recordKind({
    schema: completeFoodDaySchema,
    pushedByPatient: true,
    filedUnder: day => day.date,
  }),
};
