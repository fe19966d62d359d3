import type { Exercise, PlannedItem } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../store/hooks';
import { formatSetTime, formatTargets } from '../../../utils/formatTraining';
import { IconButton, ListRow, Row } from '../../ui';
import { TargetsSheet } from './TargetsSheet';

interface ItemRowProps {
  exercise: Exercise;
  item: PlannedItem;
  isFirst: boolean;
  isLast: boolean;
  onChange: (item: PlannedItem) => void;
  onMove: (step: -1 | 1) => void;
  onRemove: () => void;
}

export function ItemRow({ isFirst, isLast, onMove, ...targets }: ItemRowProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const [editing, setEditing] = useState(false);
  const { exercise, item } = targets;
  const { name } = exercise;
  const rest =
    item.restSeconds && t('coach.builder.rest', { time: formatSetTime(item.restSeconds) });
  const summary = [formatTargets(exercise, item, system), rest].filter(Boolean).join(' · ');
  return (
    <>
      <ListRow
        title={name}
        detail={item.cue ? `${summary}\n${item.cue}` : summary}
        onPress={() => setEditing(true)}
        control={
          <Row gap="none">
            <IconButton
              icon="arrowUp"
              label={t('coach.builder.moveUp', { name })}
              disabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrowDown"
              label={t('coach.builder.moveDown', { name })}
              disabled={isLast}
              onPress={() => onMove(1)}
            />
          </Row>
        }
      />
      {editing && <TargetsSheet {...targets} onClose={() => setEditing(false)} />}
    </>
  );
}
