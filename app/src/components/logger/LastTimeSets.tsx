import { type Exercise, type SetValues, valuesFor } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useUnitSystem } from '../../store/hooks';
import type { PastSet } from '../../store/training/exerciseHistory';
import { palette, space } from '../../theme';
import { formatDay } from '../../utils/format';
import { formatSet } from '../../utils/formatTraining';
import { Card, Chip, Icon, Row, Text, Touchable } from '../ui';

interface LastTimeSetsProps {
  exercise: Exercise;
  sets: readonly PastSet[];
  onCopy: (set: SetValues) => void;
}

function Sets({ exercise, sets, onCopy }: LastTimeSetsProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  if (!sets[0]) return null;
  return (
    <Card variant="dashed" padding="none" gap="none" style={styles.card}>
      <Row>
        <Icon name="history" size={14} tone="muted" />
        <Text variant="detail">{t('logger.card.lastTime', { day: formatDay(sets[0].date) })}</Text>
      </Row>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {sets.map(set => {
          const result = formatSet(exercise, set, system);
          return (
            <Touchable
              key={set.id}
              label={t('logger.card.copy', { result })}
              onPress={() => onCopy(valuesFor(exercise, set))}
              style={styles.chip}
            >
              <Chip label={result} />
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

/** The sets are picked out afresh at every render, so they are compared one by one. */
export const LastTimeSets = memo(
  Sets,
  ({ sets: before, ...was }, { sets: after, ...is }) =>
    shallowEqual(was, is) && shallowEqual(before, after),
);

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingLeft: space.md, borderColor: palette.rule },
  chip: { justifyContent: 'center', paddingRight: space.sm },
});
