import {
  convertFoodAmount,
  type Food,
  foodEntrySchema,
  type FoodPortion,
  isWeightUnit,
  type Nutrient,
  parseNumber,
  portionToLog,
  SERVING_UNIT,
  type StatedNutrients,
  unitsOfFood,
} from '@coachfit/core';
import { useState } from 'react';
import { z } from 'zod';
import type { MealSlot } from '../../../store/nutrition/hooks';
import { toInputText } from '../../../utils/format';
import { typedNumber, useForm } from '../../ui';
import { keepUntouched, nutrientTexts, TYPED_NUTRIENTS } from './NutrientFields';

const typedAmount = typedNumber(foodEntrySchema.shape.amount);
const typedNutrients = z.object(TYPED_NUTRIENTS);
const schema = foodEntrySchema
  .pick({ name: true, unit: true, meal: true, date: true })
  .extend({ amount: typedAmount, ...TYPED_NUTRIENTS });

export interface EntryFormOptions {
  slot: MealSlot;
  /** A logged portion and the food to rescale it from. A new food has only a name to start with. */
  start: { portion: FoodPortion; food: Food } | { name: string };
  onSubmit: (entry: FoodPortion & MealSlot) => Promise<unknown>;
}

/**
 * The values of a logged food follow its amount. They are always worked out from one fixed basis,
 * never from the fields, so that no sequence of edits scales them twice.
 */
export function useEntryForm({ slot, start, onSubmit }: EntryFormOptions) {
  const logged = 'portion' in start ? start : null;
  const portion = logged?.portion;
  const [exact, setExact] = useState<StatedNutrients | undefined>(portion);
  // Typing a value makes it the basis. Null while what is typed cannot be read.
  const [corrected, setCorrected] = useState<Food | null>();
  // "1 serving" turned into "150 g" describes the same food, so it must not be scaled by 150.
  const [isRelabelled, setRelabelled] = useState(false);
  const basis = isRelabelled ? null : corrected === undefined ? logged?.food : corrected;

  const initialValues = {
    name: 'portion' in start ? start.portion.name : start.name,
    amount: toInputText(portion?.amount ?? 1),
    unit: portion?.unit ?? SERVING_UNIT,
    date: slot.date,
    meal: slot.meal,
    ...nutrientTexts(portion),
  };
  const isAsLogged = (amount: string, unit: string) =>
    amount === initialValues.amount && unit === initialValues.unit;
  const form = useForm({
    initialValues,
    schema,
    onSubmit: (parsed, typed) =>
      onSubmit({
        ...parsed,
        ...keepUntouched(parsed, typed, exact),
        amount: portion && isAsLogged(typed.amount, typed.unit) ? portion.amount : parsed.amount,
        foodId: parsed.name === portion?.name ? portion.foodId : null,
      }),
  });
  const { values } = form;
  const convertible = logged ? unitsOfFood(logged.food) : [];

  function measure(amount: string, unit: string) {
    const count =
      portion && isAsLogged(amount, unit) ? portion.amount : typedAmount.safeParse(amount).data;
    const scaled = basis && count !== undefined ? portionToLog(basis, count, unit) : null;
    if (scaled) setExact(scaled);
    form.set({ amount, unit, ...(scaled && nutrientTexts(scaled)) });
  }

  function changeUnit(unit: string) {
    if (unit === values.unit) return;
    if (!logged || convertible.length < 2) {
      setRelabelled(true);
      return form.set({ unit });
    }
    const count = parseNumber(values.amount);
    // Two large eggs become two medium ones, but 150 g does not become 150 cups.
    if (count === null || ![unit, values.unit].some(isWeightUnit)) {
      return measure(values.amount, unit);
    }
    measure(toInputText(convertFoodAmount(logged.food, count, values.unit, unit)), unit);
  }

  function changeNutrient(nutrient: Nutrient, text: string) {
    const texts = { ...values, [nutrient]: text };
    const stated = typedNutrients.safeParse(texts).data;
    const per = { amount: parseNumber(values.amount) ?? 0, unit: values.unit };
    const isReadable = logged && stated && per.amount > 0;
    setCorrected(
      isReadable ? { ...logged.food, ...keepUntouched(stated, texts, exact), per } : null,
    );
    form.set({ [nutrient]: text });
  }

  return {
    form,
    rescales: logged !== null && !isRelabelled,
    units:
      convertible.length > 1 ? convertible : [...new Set([initialValues.unit, SERVING_UNIT, 'g'])],
    amount: { ...form.field('amount'), onChange: (text: string) => measure(text, values.unit) },
    unit: { ...form.field('unit'), onChange: changeUnit },
    nutrient: (nutrient: Nutrient) => ({
      ...form.field(nutrient),
      onChange: (text: string) => changeNutrient(nutrient, text),
    }),
  };
}
