import {
  foodPortionSchema,
  MACROS,
  type Nutrient,
  perNutrient,
  type StatedNutrients,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { toInputText } from '../../../utils/format';
import { nutrientUnit } from '../../../utils/formatNutrition';
import { type Form, NumberField, optionalTypedNumber, Row, typedNumber } from '../../ui';

export type NutrientTexts = Record<Nutrient, string>;

const { shape } = foodPortionSchema;

/** The rules for a food's four fields. A macro left blank is unknown. */
export const TYPED_NUTRIENTS = {
  kcal: typedNumber(shape.kcal),
  proteinG: optionalTypedNumber(shape.proteinG),
  carbsG: optionalTypedNumber(shape.carbsG),
  fatG: optionalTypedNumber(shape.fatG),
};

export const nutrientTexts = (food: StatedNutrients | null | undefined): NutrientTexts =>
  perNutrient(nutrient => toInputText(food?.[nutrient], 1));

/** Fields show rounded values, so one that was not touched keeps the exact value behind it. */
export function keepUntouched(
  parsed: StatedNutrients,
  typed: NutrientTexts,
  exact: StatedNutrients | null | undefined,
): StatedNutrients {
  const shown = nutrientTexts(exact);
  const sourceOf = (each: Nutrient) => (exact && typed[each] === shown[each] ? exact : parsed);
  return { ...perNutrient(each => sourceOf(each)[each]), kcal: sourceOf('kcal').kcal };
}

interface NutrientFieldsProps {
  field: (nutrient: Nutrient) => ReturnType<Form<NutrientTexts>['field']>;
  whole?: boolean;
}

export function NutrientFields({ field, whole }: NutrientFieldsProps) {
  const { t } = useTranslation();
  const propsOf = (nutrient: Nutrient) => ({
    label: t(`nutrition.nutrients.${nutrient}`),
    unit: nutrientUnit(nutrient),
    whole,
    ...field(nutrient),
  });
  return (
    <>
      <NumberField {...propsOf('kcal')} />
      <Row>
        {MACROS.map(macro => (
          <NumberField key={macro} grow {...propsOf(macro)} />
        ))}
      </Row>
    </>
  );
}
