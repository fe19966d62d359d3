import { useTranslation } from 'react-i18next';
import { useSavedMealForm } from '../../components/nutrition/forms/SavedMealForm';
import { useFoodLog } from '../../components/nutrition/useFoodLog';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../components/ui';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { ScreenProps } from '../../navigation/screenTable';

export function SavedMealScreen({ route: { params } }: ScreenProps<'SavedMeal'>) {
  const { t } = useTranslation();
  const { remove } = useFoodLog();
  const { id, name = '' } = params;
  const { isChanged, fields, foods, footer } = useSavedMealForm(params, () => leave());
  const leave: () => void = useLeaveGuard(isChanged);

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
      toolbar={fields}
      footer={footer}
    >
      {foods}
    </Screen>
  );
}
