import { memo } from 'react';
import { useAppNavigation } from '../../navigation/navigate';
import { useUnitSystem } from '../../store/hooks';
import type { BestMoment } from '../../store/training/overview';
import { formatRelativeDay } from '../../utils/format';
import { formatSet } from '../../utils/formatTraining';
import { IconDisc, Row, Stack, Text, Touchable } from '../ui';
import { BeatenLines } from './BeatenLines';

export const BestMomentRow = memo(function Moment({
  moment,
  today,
}: {
  moment: BestMoment;
  today: string;
}) {
  const { exercise, history, set } = moment;
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  return (
    <Touchable onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}>
      <Row gap="md" align="flex-start">
        <IconDisc icon="trophy" tone="gold" size={34} />
        <Stack gap="none" grow>
          <Row align="baseline">
            <Text variant="strong" grow>
              {exercise.name}
            </Text>
            <Text variant="detail">{formatRelativeDay(set.date, today, 'short')}</Text>
          </Row>
          <Text variant="label">{formatSet(exercise, set, system)}</Text>
          <BeatenLines exercise={exercise} bests={history.beaten.get(set.id) ?? []} />
        </Stack>
      </Row>
    </Touchable>
  );
});
