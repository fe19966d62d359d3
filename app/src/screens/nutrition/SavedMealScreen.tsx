import { savedMealSchema } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import {
  PlateBuilder,
  PlateField,
  PlateTotal,
} from '../../components/nutrition/adding/PlateBuilder';
import { usePlate } from '../../components/nutrition/adding/usePlate';
import { useFoodLog, useMealOfTheHour } from '../../components/nutrition/useFoodLog';
import { Screen } from '../../components/Screen';
import {
  IconButton,
  Segmented,
  showToast,
  SubmitButton,
  TextField,
  useForm,
} from '../../components/ui';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { ScreenProps } from '../../navigation/screenTable';
import { useAppDispatch } from '../../store/hooks';
import { saveRecords } from '../../store/records/saveRecords';
import { mealChoices } from '../../utils/formatNutrition';
import { newId } from '../../utils/ids';
import { useToday } from '../../utils/useClock';

const schema = savedMealSchema.omit({ items: true });

export function SavedMealScreen({ route: { params } }: ScreenProps<'SavedMeal'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { remove } = useFoodLog();
  const date = useToday();
  const mealOfTheHour = useMealOfTheHour();
  const plate = usePlate(params.items);
  const { id, name = '' } = params;
  const form = useForm({
    initialValues: { name, meal: params.meal ?? mealOfTheHour },
    schema,
    async onSubmit(details) {
      const data = { ...details, items: plate.portions };
      await dispatch(saveRecords([{ type: 'savedMeal', id: id ?? newId(), data }]));
      showToast({ message: t('nutrition.done.saved', { what: details.name }) });
      leave();
    },
  });
  const leave: () => void = useLeaveGuard(form.dirty || plate.isChanged);

  return (
    <Screen
      title={t(id ? 'nutrition.library.editMeal' : 'nutrition.library.newMeal')}
      actions={
        id && (
          <IconButton
            icon="trash"
            variant="raised"
            label={t('nutrition.library.deleteMeal')}
            onPress={async () => (await remove('savedMeal', [{ id, name }])) && leave()}
          />
        )
      }
      toolbar={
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
      }
      footer={
        <>
          <PlateTotal plate={plate} />
          <SubmitButton
            form={form}
            disabled={plate.hasProblems}
            title={t('nutrition.library.saveMeal')}
          />
        </>
      }
    >
      {plate.text === '' && (
        <Segmented
          label={t('nutrition.form.meal')}
          options={mealChoices()}
          {...form.field('meal')}
        />
      )}
      <PlateBuilder plate={plate} slot={{ date, meal: form.values.meal }} />
    </Screen>
  );
}
