import { type CustomFood, customFoodSchema, type RecordData } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store/hooks';
import { saveRecords } from '../../../store/records/saveRecords';
import { toInputText } from '../../../utils/format';
import { newId } from '../../../utils/ids';
import {
  Button,
  ChoiceField,
  NumberField,
  optionalTypedNumber,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../ui';
import { useFoodLog } from '../useFoodLog';
import { keepUntouched, NutrientFields, nutrientTexts, TYPED_NUTRIENTS } from './NutrientFields';

const schema = customFoodSchema.extend({
  servingGrams: optionalTypedNumber(customFoodSchema.shape.servingGrams),
  ...TYPED_NUTRIENTS,
});

interface CustomFoodSheetProps {
  /** Left out for a new food, which may start with a `name`. */
  food?: CustomFood;
  name?: string;
  onSaved?: (food: RecordData<'customFood'> & { id: string }) => void;
  onClose: () => void;
}

function CustomFoodForm({ food, name = '', onSaved, onClose }: CustomFoodSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { remove } = useFoodLog();
  const form = useForm({
    initialValues: {
      name: food?.name ?? name,
      basis: food?.basis ?? 'per_serving',
      servingGrams: toInputText(food?.servingGrams),
      ...nutrientTexts(food),
    },
    schema,
    async onSubmit(parsed, typed) {
      const id = food?.id ?? newId();
      const data = { ...parsed, ...keepUntouched(parsed, typed, food) };
      await dispatch(saveRecords([{ type: 'customFood', id, data }]));
      onSaved?.({ ...data, id });
      onClose();
    },
  });
  const bases = customFoodSchema.shape.basis.options;
  return (
    <>
      <TextField label={t('nutrition.form.name')} {...form.field('name')} />
      <ChoiceField
        look="segmented"
        label={t('nutrition.library.basis')}
        options={bases.map(value => ({ value, label: t(`nutrition.library.${value}`) }))}
        {...form.field('basis')}
      />
      <NutrientFields field={form.field} />
      <NumberField
        label={t('nutrition.library.servingGrams')}
        hint={t('nutrition.library.servingGramsHelp')}
        unit={t('common.units.g')}
        {...form.field('servingGrams')}
      />
      <SubmitButton form={form} />
      {food && (
        <>
          <Button
            variant="danger"
            icon="trash"
            title={t('common.delete')}
            onPress={async () => (await remove('customFood', [food])) && onClose()}
          />
          <Text variant="detail" align="center">
            {t('nutrition.library.pastStays')}
          </Text>
        </>
      )}
    </>
  );
}

export function CustomFoodSheet(props: CustomFoodSheetProps) {
  const { t } = useTranslation();
  const title = t(props.food ? 'nutrition.library.editFood' : 'nutrition.library.newFood');
  return (
    <Sheet visible title={title} onClose={props.onClose}>
      <CustomFoodForm {...props} />
    </Sheet>
  );
}
