import type { WorkoutLog } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../utils/useClock';
import { Sheet } from '../ui';
import { WorkoutTimesForm } from './WorkoutTimesForm';

interface WorkoutTimesSheetProps {
  workout: WorkoutLog;
  onSave: (changes: Partial<WorkoutLog>) => Promise<unknown>;
  onClose: () => void;
}

export function WorkoutTimesSheet({ workout, onSave, onClose }: WorkoutTimesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('logger.times.change')} onClose={onClose}>
      <WorkoutTimesForm
        initial={workout}
        onSubmit={async times => {
          // A workout done abroad keeps its day unless it is really moved.
          const isMoved = times.startedAt !== workout.startedAt;
          await onSave({ ...times, date: isMoved ? localDay(times.startedAt) : workout.date });
          onClose();
        }}
      />
    </Sheet>
  );
}
