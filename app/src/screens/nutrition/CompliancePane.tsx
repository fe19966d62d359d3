import { useTranslation } from 'react-i18next';
import { PrescribedTargets } from '../../components/nutrition/targets/PrescribedTargets';
import { NutritionTrends } from '../../components/nutrition/trends/NutritionTrends';
import { Pane } from '../../components/Pane';
import { WhenLoaded } from '../../components/sync';
import { Button, EmptyState } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useRecords } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';

/** The Nutrition part of client detail. It scrolls itself. */
export function CompliancePane() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = usePatientToday();
  const hasTargets = useRecords('nutritionTarget').length > 0;
  return (
    <Pane>
      <WhenLoaded recentOnly>
        <PrescribedTargets date={today} today={today} />
        {!hasTargets && (
          <EmptyState
            compact
            icon="target"
            title={t('nutrition.targets.none')}
            message={t('nutrition.targets.noneHelp')}
          />
        )}
        <Button
          icon="target"
          title={t(hasTargets ? 'nutrition.targets.change' : 'nutrition.targets.set')}
          onPress={() => navigation.navigate('NutritionTargets')}
        />
        <NutritionTrends />
      </WhenLoaded>
    </Pane>
  );
}
