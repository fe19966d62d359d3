import { useTranslation } from 'react-i18next';
import { PanedTabScreen } from '../../components/PanedTabScreen';
import { MeasurementsPane } from '../body/MeasurementsPane';
import { GoalsPane } from '../goals/GoalsPane';
import { PhotosPane } from '../photos/PhotosPane';

export function ProgressScreen() {
  const { t } = useTranslation();
  return (
    <PanedTabScreen
      title={t('shell.tabs.ProgressTab')}
      eyebrow={t('shell.progress.eyebrow')}
      panes={[
        { value: 'measurements', label: t('shell.progress.measurements'), Body: MeasurementsPane },
        { value: 'goals', label: t('shell.progress.goals'), Body: GoalsPane },
        { value: 'photos', label: t('shell.progress.photos'), Body: PhotosPane },
      ]}
    />
  );
}
