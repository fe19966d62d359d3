import type { WorkoutLog } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { changeWorkout } from '../../store/logger/workouts';
import { formatEffort } from '../../utils/formatTraining';
import {
  Card,
  ChoiceField,
  Divider,
  ListRow,
  SectionHeading,
  showError,
  Text,
  ToggleRow,
} from '../ui';
import { NoteSheet } from './NoteSheet';

const EFFORTS = [1, 2, 3, 4, 5];

/** How it felt and whether anything hurt. Each answer is saved as it is given. */
export function WorkoutFeelings({ workout }: { workout: WorkoutLog }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDescribing, setIsDescribing] = useState(false);
  const change = (changes: Partial<WorkoutLog>) => dispatch(changeWorkout(workout, changes));
  return (
    <>
      <SectionHeading title={t('logger.summary.forCoach')} />
      <Card>
        <ChoiceField
          label={t('logger.summary.effort')}
          options={EFFORTS.map(value => ({ value, label: formatEffort(value) }))}
          value={workout.effort}
          onChange={effort =>
            change({ effort: effort === workout.effort ? null : effort }).catch(showError)
          }
        />
        <Divider />
        <ToggleRow
          label={t('history.workout.pain')}
          value={workout.hadPain}
          onChange={hadPain => change({ hadPain, painNote: null }).catch(showError)}
        />
        {workout.hadPain && (
          <>
            <ListRow
              icon="note"
              title={t('logger.summary.painAdd')}
              detail={workout.painNote ?? undefined}
              onPress={() => setIsDescribing(true)}
            />
            <Text variant="detail">{t('logger.summary.painHelp')}</Text>
          </>
        )}
      </Card>
      {isDescribing && (
        <NoteSheet
          title={t('logger.summary.painWhere')}
          note={workout.painNote}
          onSave={painNote => change({ painNote })}
          onClose={() => setIsDescribing(false)}
        />
      )}
    </>
  );
}
