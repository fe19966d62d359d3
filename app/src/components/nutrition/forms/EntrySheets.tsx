import { type FoodEntry, type FoodPortion, SERVING_UNIT } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealSlot } from '../../../store/nutrition/hooks';
import { formatDay } from '../../../utils/format';
import { mealChoices, mealInText } from '../../../utils/formatNutrition';
import { useSave } from '../../sync';
import {
  Button,
  ChipGroup,
  ChoiceField,
  DateField,
  NumberField,
  Row,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  TextField,
} from '../../ui';
import { useFoodLog } from '../useFoodLog';
import { useFoodBehind, useFoodTable } from '../useFoodTable';
import { NutrientFields } from './NutrientFields';
import { type EntryFormOptions, useEntryForm } from './useEntryForm';

function EntryForm({ submitTitle, ...options }: EntryFormOptions & { submitTitle?: string }) {
  const { t } = useTranslation();
  const { form, rescales, units, amount, unit, nutrient } = useEntryForm(options);
  const unitNames = new Map([
    ['g', t('nutrition.form.grams')],
    [SERVING_UNIT, t('nutrition.form.serving')],
  ]);
  return (
    <>
      <TextField label={t('nutrition.form.name')} {...form.field('name')} />
      <Stack gap="xs">
        <Row>
          <NumberField grow label={t('nutrition.add.amount')} {...amount} />
          <DateField grow label={t('nutrition.form.day')} {...form.field('date')} />
        </Row>
        <ChipGroup
          flow="scroll"
          label={t('nutrition.form.unit')}
          options={units.map(value => ({ value, label: unitNames.get(value) ?? value }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Stack>
      <NutrientFields field={nutrient} />
      <Text variant="detail">
        {t(rescales ? 'nutrition.form.rescales' : 'nutrition.form.wholeAmount')}
      </Text>
      <ChoiceField
        hideLabel
        look="segmented"
        label={t('nutrition.form.meal')}
        options={mealChoices()}
        {...form.field('meal')}
      />
      <SubmitButton form={form} title={submitTitle} />
    </>
  );
}

interface NewEntrySheetProps {
  name: string;
  slot: MealSlot;
  onLogged: () => void;
  onClose: () => void;
}

export function NewEntrySheet({ name, slot, onLogged, onClose }: NewEntrySheetProps) {
  const { t } = useTranslation();
  const { log } = useFoodLog();
  return (
    <Sheet visible title={t('nutrition.add.byHand')} onClose={onClose}>
      <EntryForm
        slot={slot}
        start={{ name }}
        submitTitle={t('nutrition.add.log', { count: 1 })}
        onSubmit={async entry => (await log([entry], entry)) && onLogged()}
      />
    </Sheet>
  );
}

interface EditEntrySheetProps {
  entry: FoodEntry;
  onClose: () => void;
  /** A further action, beside Delete. */
  children?: ReactNode;
}

export function EditEntrySheet({ entry, onClose, children }: EditEntrySheetProps) {
  const { t } = useTranslation();
  const save = useSave();
  const { remove } = useFoodLog();
  const foodBehind = useFoodBehind(useFoodTable().table);

  async function saveEdit(edited: FoodPortion & MealSlot) {
    const { name, meal, date } = edited;
    const undoMessage =
      meal === entry.meal && date === entry.date
        ? t('nutrition.done.saved', { what: name })
        : t('nutrition.done.moved', { meal: mealInText(meal), day: formatDay(date) });
    const data = { ...entry, ...edited };
    if (await save([{ type: 'foodEntry', id: entry.id, data }], { undoMessage })) onClose();
  }

  return (
    <Sheet visible title={t('nutrition.form.editTitle')} onClose={onClose}>
      <EntryForm
        slot={entry}
        start={{ portion: entry, food: foodBehind(entry) }}
        onSubmit={saveEdit}
      />
      <Row wrap justify="space-between">
        <Button
          compact
          variant="danger"
          icon="trash"
          title={t('common.delete')}
          onPress={async () => (await remove('foodEntry', [entry])) && onClose()}
        />
        {children}
      </Row>
    </Sheet>
  );
}
