import { mealField } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  PlateBuilder,
  PlateField,
  PlateTotal,
} from '../../components/nutrition/adding/PlateBuilder';
import { usePlate } from '../../components/nutrition/adding/usePlate';
import { NewEntrySheet } from '../../components/nutrition/forms/EntrySheets';
import { useFoodLog } from '../../components/nutrition/useFoodLog';
import { Screen } from '../../components/Screen';
import { Button, Segmented, SubmitButton, useForm } from '../../components/ui';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { ScreenProps } from '../../navigation/screenTable';
import { formatRelativeDay } from '../../utils/format';
import { formatNutrient, mealChoices } from '../../utils/formatNutrition';
import { useToday } from '../../utils/useClock';

const schema = z.object({ meal: mealField });

export function AddFoodScreen({ route: { params } }: ScreenProps<'AddFood'>) {
  const { t } = useTranslation();
  const today = useToday();
  const plate = usePlate();
  const { log } = useFoodLog();
  const leave = useLeaveGuard(plate.items.length > 0);
  const [isByHand, setByHand] = useState(false);
  const { date } = params;
  const form = useForm({
    initialValues: { meal: params.meal },
    schema,
    async onSubmit({ meal }) {
      const quickAdd = plate.items.length === 0 ? plate.quickAdd?.portion : undefined;
      const what = quickAdd && formatNutrient(quickAdd.kcal);
      if (await log(plate.portions, { date, meal }, what)) leave();
    },
  });
  const slot = { date, meal: form.values.meal };

  /** The food entered by hand stands in for the part of a phrase that was being looked for. */
  function finishByHand() {
    setByHand(false);
    const replacedKey = plate.replacing?.key;
    if (plate.items.every(({ key }) => key === replacedKey)) leave();
    else plate.remove(replacedKey);
  }

  const footer = (
    <>
      <PlateTotal plate={plate} />
      <SubmitButton
        form={form}
        disabled={plate.hasProblems}
        title={t('nutrition.add.log', { count: plate.items.length + (plate.quickAdd ? 1 : 0) })}
      />
    </>
  );
  return (
    <Screen
      title={t('nutrition.add.title')}
      eyebrow={formatRelativeDay(date, today)}
      toolbar={
        <>
          <Segmented
            label={t('nutrition.form.meal')}
            options={mealChoices()}
            {...form.field('meal')}
          />
          <PlateField autoFocus plate={plate} />
        </>
      }
      footer={(plate.items.length > 0 || plate.quickAdd) && footer}
    >
      <PlateBuilder
        plate={plate}
        slot={slot}
        onLog={(portions, what) => log(portions, slot, what)}
        alternative={
          <Button
            compact
            variant="quiet"
            icon="edit"
            title={t('nutrition.add.byHand')}
            onPress={() => setByHand(true)}
          />
        }
      />
      {isByHand && (
        <NewEntrySheet
          slot={slot}
          name={plate.reading?.kind === 'search' ? plate.text.trim() : ''}
          onLogged={finishByHand}
          onClose={() => setByHand(false)}
        />
      )}
    </Screen>
  );
}
