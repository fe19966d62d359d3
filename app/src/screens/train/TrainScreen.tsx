import { useTranslation } from 'react-i18next';
import { PanedTabScreen } from '../../components/PanedTabScreen';
import { BestsPane } from '../history/BestsPane';
import { HistoryPane } from '../history/HistoryPane';
import { PlansPane } from '../plans/PlansPane';

export function TrainScreen() {
  const { t } = useTranslation();
  return (
    <PanedTabScreen
      title={t('shell.tabs.TrainTab')}
      eyebrow={t('shell.train.eyebrow')}
      panes={[
        { value: 'plans', label: t('shell.train.plans'), Body: PlansPane },
        { value: 'history', label: t('shell.train.history'), Body: HistoryPane },
        { value: 'bests', label: t('shell.train.bests'), Body: BestsPane },
      ]}
    />
  );
}
