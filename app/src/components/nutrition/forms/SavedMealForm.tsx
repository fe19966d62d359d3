import { type SavedMeal, savedMealSchema } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store/hooks';
import { saveRecords } from '../../../store/records/saveRecords';
import { mealChoices } from '../../../utils/formatNutrition';
import { newId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import { Segmented, Sheet, showToast, SubmitButton, TextField, useForm } from '../../ui';
import { PlateBuilder, PlateField, PlateTotal } from '../adding/PlateBuilder';
import { usePlate } from '../adding/usePlate';
import { useMealOfTheHour } from '../useFoodLog';

const schema = savedMealSchema.omit({ items: true });

type MealDraft = Partial<Omit<SavedMeal, 'items'> & { items: Readonly<SavedMeal['items']> }>;

/** A saved meal's form in three parts, which a screen pins in place and a sheet stacks. */
export function useSavedMealForm({ id, name = '', meal, items }: MealDraft, onSaved: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useToday();
  const mealOfTheHour = useMealOfTheHour();
  const plate = usePlate(items);
  const form = useForm({
    initialValues: { name, meal: meal ?? mealOfTheHour },
    schema,
    async onSubmit(details) {
      const data = { ...details, items: plate.portions };
      await dispatch(saveRecords([{ type: 'savedMeal', id: id ?? newId(), data }]));
      showToast({ message: t('nutrition.done.saved', { what: details.name }) });
      onSaved();
    },
  });
  return {
    isChanged: form.dirty || plate.isChanged,
    fields: (
      <>
        <TextField
          hideLabel
          label={t('nutrition.library.mealName')}
          placeholder={t('nutrition.library.mealName')}
          icon="bookmark"
          {...form.field('name')}
        />
        <PlateField plate={plate} />
      </>
    ),
    foods: (
      <>
        {plate.text === '' && (
          <Segmented
            label={t('nutrition.form.meal')}
            options={mealChoices()}
            {...form.field('meal')}
          />
        )}
        <PlateBuilder plate={plate} slot={{ date, meal: form.values.meal }} />
      </>
    ),
    footer: (
      <>
        <PlateTotal plate={plate} />
        <SubmitButton
          form={form}
          disabled={plate.hasProblems}
          title={t('nutrition.library.saveMeal')}
        />
      </>
    ),
  };
}

interface SavedMealSheetProps {
  meal: SavedMeal;
  onClose: () => void;
}

function StackedForm({ meal, onClose }: SavedMealSheetProps) {
  const { fields, foods, footer } = useSavedMealForm(meal, onClose);
  return (
    <>
      {fields}
      {footer}
      {foods}
    </>
  );
}

export function SavedMealSheet(props: SavedMealSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible tall title={t('nutrition.library.editMeal')} onClose={props.onClose}>
      <StackedForm {...props} />
    </Sheet>
  );
}
