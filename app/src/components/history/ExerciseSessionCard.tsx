import { volumeOf } from '@coachfit/core';
import { useAppNavigation } from '../../navigation/navigate';
import { useUnitSystem } from '../../store/hooks';
import type { PastSet } from '../../store/training/exerciseHistory';
import type { TrainedExercise } from '../../store/training/overview';
import { formatQuantity, formatRelativeDay } from '../../utils/format';
import { SetChip } from '../logger/SetChip';
import { Card, Icon, Row, Text } from '../ui';

interface ExerciseSessionCardProps extends Pick<TrainedExercise, 'exercise'> {
  /** The exercise's sets in one workout. */
  sets: PastSet[];
  today: string;
}

export function ExerciseSessionCard({ exercise, sets, today }: ExerciseSessionCardProps) {
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  const [first] = sets;
  if (!first) return null;
  const day = formatRelativeDay(first.date, today);
  const volumeKg = volumeOf(exercise, sets);

  return (
    <Card
      padding="md"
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
        {sets.map(set => (
          <SetChip key={set.id} exercise={exercise} set={set} />
        ))}
      </Row>
    </Card>
  );
}
