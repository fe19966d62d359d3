import {
  convertFoodAmount,
  type Food,
  isWeightUnit,
  parseNumber,
  unitsOfFood,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../store/hooks';
import { toInputText } from '../../../utils/format';
import { ChipGroup, IconButton, NumberField, Row, Stack } from '../../ui';
import type { PlateItem } from './plateItem';

interface AmountFieldsProps extends Pick<PlateItem, 'amount' | 'unit'> {
  food: Food;
  onChange: (amount: PlateItem['amount'], unit: string) => void;
  onDone: () => void;
}

/** A count of portions beside their weight. Typing in either fills the other, so no unit is chosen. */
export function AmountFields({ food, amount, unit, onChange, onDone }: AmountFieldsProps) {
  const { t } = useTranslation();
  const units = unitsOfFood(food);
  const portions = units.filter(each => !isWeightUnit(each));
  const usualWeight = useUnitSystem() === 'imperial' ? 'oz' : 'g';
  const [weight, setWeight] = useState(isWeightUnit(unit) ? unit : usualWeight);
  const [portion, setPortion] = useState(isWeightUnit(unit) ? portions[0] : unit);
  const otherWeight = weight === 'g' ? 'oz' : 'g';

  function fieldIn(fieldUnit: string) {
    const count = typeof amount === 'number' ? amount : parseNumber(amount);
    const converted = count === null ? null : convertFoodAmount(food, count, unit, fieldUnit);
    const isSource = fieldUnit === unit;
    const decimals = fieldUnit === 'g' && !isSource ? 0 : 2;
    return {
      grow: true,
      autoFocus: isSource,
      returnKeyType: 'next' as const,
      submitBehavior: 'submit' as const,
      blurOnSubmit: false,
      onSubmitEditing: onDone,
      value: isSource && typeof amount === 'string' ? amount : toInputText(converted, decimals),
      onChange: (text: string) => onChange(text, fieldUnit),
    };
  }

  return (
    <Stack gap="xs">
      <Row>
        {portion !== undefined && (
          <NumberField label={t('nutrition.add.amount')} {...fieldIn(portion)} />
        )}
        {units.includes(weight) && (
          <NumberField
            label={t('nutrition.add.weight')}
            unit={weight}
            {...fieldIn(weight)}
            trailing={
              <IconButton
                icon="swap"
                label={t('nutrition.add.switchUnit', { unit: otherWeight })}
                onPress={() => {
                  setWeight(otherWeight);
                  if (unit === weight) onChange(fieldIn(otherWeight).value, otherWeight);
                }}
              />
            }
          />
        )}
      </Row>
      {portion !== undefined && (
        <ChipGroup
          flow="scroll"
          label={t('nutrition.add.size')}
          options={portions.map(value => ({ value, label: value }))}
          value={portion}
          onChange={chosen => {
            setPortion(chosen);
            onChange(isWeightUnit(unit) ? 1 : amount, chosen);
          }}
        />
      )}
    </Stack>
  );
}
