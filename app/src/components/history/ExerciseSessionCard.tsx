import { volumeOf } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { useUnitSystem } from '../../store/hooks';
import type { PastSet } from '../../store/training/exerciseHistory';
import type { TrainedExercise } from '../../store/training/overview';
import { formatQuantity, formatRelativeDay } from '../../utils/format';
import { formatSet } from '../../utils/formatTraining';
import { Card, Chip, Icon, Row, Text } from '../ui';

interface ExerciseSessionCardProps extends TrainedExercise {
  /** The exercise's sets in one workout. */
  sets: PastSet[];
  today: string;
}

export function ExerciseSessionCard({ exercise, history, sets, today }: ExerciseSessionCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  const [first] = sets;
  if (!first) return null;
  const day = formatRelativeDay(first.date, today);
  const volumeKg = volumeOf(exercise, sets);
  const chips = sets.map(set => {
    const result = formatSet(exercise, set, system);
    const label = set.isWarmup ? t('history.warmUpOf', { result }) : result;
    const isBest = history.beaten.has(set.id);
    return { set, label, isBest, spoken: isBest ? t('history.bestOf', { result }) : label };
  });

  return (
    <Card
      padding="md"
      label={[day, ...chips.map(chip => chip.spoken)].join('. ')}
      onPress={() => navigation.navigate('PastWorkout', { workoutId: first.workoutLogId })}
    >
      <Row>
        <Text variant="strong" grow>
          {day}
        </Text>
        {volumeKg > 0 && (
          <Text variant="detail">{formatQuantity(volumeKg, 'mass', system, { decimals: 0 })}</Text>
        )}
        <Icon name="chevronRight" size={16} tone="muted" />
      </Row>
      <Row gap="xs" wrap>
        {chips.map(({ set, label, isBest }) => (
          <Chip
            key={set.id}
            label={label}
            icon={isBest ? 'trophy' : undefined}
            tone={isBest ? 'gold' : set.isWarmup ? 'soft' : 'mint'}
          />
        ))}
      </Row>
    </Card>
  );
}
