import type { WorkoutLog } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectWorkoutTotals } from '../../store/training/totals';
import { formatNumber, quantityParts } from '../../utils/format';
import { formatEffort, formatWorkoutLength } from '../../utils/formatTraining';
import { Card, Divider, Notice, Row, Stat, Text } from '../ui';

/** A workout's figures, and what the patient said about it. */
export function WorkoutOverview({ workout }: { workout: WorkoutLog }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const { sets, volumeKg, bests } = useAppSelector(
    state => selectWorkoutTotals(state, workout.id),
    shallowEqual,
  );
  const length = formatWorkoutLength(workout);
  const { effort, note } = workout;
  return (
    <>
      {workout.status === 'draft' && <Notice message={t('history.workout.inProgress')} />}
      <Card gap="md">
        <Row justify="space-between" gap="md" wrap>
          {length && <Stat size="small" label={t('history.figures.time')} value={length} />}
          <Stat size="small" label={t('history.figures.sets')} value={formatNumber(sets)} />
          {volumeKg > 0 && (
            <Stat
              size="small"
              label={t('history.figures.volume')}
              {...quantityParts(volumeKg, 'mass', system, { decimals: 0 })}
            />
          )}
          <Stat
            size="small"
            label={t('history.figures.bests')}
            tone={bests > 0 ? 'gold' : 'plain'}
            value={formatNumber(bests)}
          />
        </Row>
        {effort || note ? <Divider /> : null}
        {effort ? (
          <Row justify="space-between">
            <Text tone="muted">{t('history.workout.effort')}</Text>
            <Text variant="strong">{formatEffort(effort)}</Text>
          </Row>
        ) : null}
        {note ? <Text tone="soft">{note}</Text> : null}
      </Card>
      {workout.hadPain && (
        <Notice
          tone="warning"
          title={t('history.workout.pain')}
          message={workout.painNote || t('history.workout.noPainNote')}
        />
      )}
    </>
  );
}
