import { useTranslation } from 'react-i18next';
import { SummaryBests } from '../../components/logger/summary/SummaryBests';
import { SummaryComparison } from '../../components/logger/summary/SummaryComparison';
import { WorkoutFeelings } from '../../components/logger/WorkoutFeelings';
import { Screen } from '../../components/Screen';
import { WhenLoaded } from '../../components/sync';
import { Button, EmptyState } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useRecord } from '../../store/hooks';

export function WorkoutSummaryScreen({ route, navigation }: ScreenProps<'WorkoutSummary'>) {
  const { t } = useTranslation();
  const workout = useRecord('workoutLog', route.params.workoutId);
  return (
    <Screen
      eyebrow={workout?.title ?? t('logger.free')}
      title={t('logger.summary.title')}
      footer={<Button title={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <WhenLoaded>
        {workout ? (
          <>
            <SummaryBests workoutId={workout.id} />
            <SummaryComparison workout={workout}>
              <WorkoutFeelings workout={workout} />
            </SummaryComparison>
          </>
        ) : (
          <EmptyState icon="history" title={t('history.workout.gone')} />
        )}
      </WhenLoaded>
    </Screen>
  );
}
