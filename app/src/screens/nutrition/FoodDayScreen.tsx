import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useIsCoach, usePatient } from '../../store/hooks';
import { DayPane } from './DayPane';

export function FoodDayScreen() {
  const { t } = useTranslation();
  const { displayName } = usePatient();
  const isCoach = useIsCoach();
  return (
    <Screen scroll={false} title={t('nutrition.title')} eyebrow={isCoach ? displayName : undefined}>
      <DayPane />
    </Screen>
  );
}
