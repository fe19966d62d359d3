import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { WhenLoaded } from '../../components/sync';
import { EmptyState } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useRecord } from '../../store/hooks';
import { LiveWorkout } from './LiveWorkout';
import { PastWorkoutEditor } from './PastWorkoutEditor';

/** Logs a draft as it happens, or edits a workout that is over. */
export function LoggerScreen({ route }: ScreenProps<'Logger'>) {
  const { t } = useTranslation();
  const { workoutId, unsaved } = route.params;
  const stored = useRecord('workoutLog', workoutId);
  const workout = stored ?? unsaved;
  const [wasDraft] = useState(workout?.status === 'draft');

  if (!workout) {
    return (
      <Screen title={t('history.untitled')}>
        <WhenLoaded>
          <EmptyState icon="history" title={t('history.workout.gone')} />
        </WhenLoaded>
      </Screen>
    );
  }
  return wasDraft || workout.status === 'draft' ? (
    <LiveWorkout key={workoutId} draft={workout} />
  ) : (
    <PastWorkoutEditor key={workoutId} workout={workout} isSaved={stored !== undefined} />
  );
}
