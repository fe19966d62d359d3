import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SchedulePane } from './SchedulePane';

export function ScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('schedule.title')}>
      <SchedulePane />
    </Screen>
  );
}
