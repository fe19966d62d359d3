import { type Exercise, isSettled, workingSets, type WorkoutEntry } from '@coachfit/core';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useUnitSystem } from '../../store/hooks';
import { radius, space } from '../../theme';
import { formatTargets } from '../../utils/formatTraining';
import { exerciseColor } from '../history/exerciseColor';
import { Card, Icon, IconButton, type IconName, Row, Stack, Text, Touchable } from '../ui';
import { SetChip } from './SetChip';
import { TickCircle } from './TickCircle';

interface ExerciseCardProps {
  entry: WorkoutEntry;
  exercise: Exercise;
  onToggle: (entry: WorkoutEntry, open: boolean) => void;
  onMenu: (key: string) => void;
  onTick: (entry: WorkoutEntry) => void;
  /** The logged sets and the panel for the next. A card is open when it has one. */
  panel?: ReactNode;
  ref?: Ref<View>;
}

function Remark({ icon, label, words }: { icon: IconName; label: string; words: string | null }) {
  if (!words) return null;
  return (
    <Row align="flex-start" style={styles.remark}>
      <View style={styles.remarkIcon}>
        <Icon name={icon} size={14} tone="slate" label={label} />
      </View>
      <Text variant="detail" tone="soft">
        {words}
      </Text>
    </Row>
  );
}

function EntryCard({ entry, exercise, onToggle, onMenu, onTick, panel, ref }: ExerciseCardProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const { item, sets } = entry;
  const isOpen = Boolean(panel);
  const settled = isSettled(entry);
  const counted = workingSets(sets);
  const facts = [
    item.targetSets
      ? t('logger.card.setsOf', { done: counted.length, count: item.targetSets })
      : t('history.sets', { count: counted.length }),
    item.skipped && counted.length === 0
      ? t('history.workout.skipped')
      : formatTargets(exercise, { ...item, targetSets: null }, system),
  ];

  return (
    <View ref={ref} collapsable={false}>
      <Card
        variant={isOpen ? 'open' : 'plain'}
        label={exercise.name}
        padding="none"
        gap="none"
        style={styles.card}
      >
        <Row gap="none" style={styles.header}>
          <Touchable
            aria-expanded={isOpen}
            onPress={() => onToggle(entry, !isOpen)}
            style={styles.title}
          >
            <View style={[styles.stripe, { backgroundColor: exerciseColor(exercise) }]} />
            <Stack gap="none" grow>
              <Text variant="heading" tone={settled && !isOpen ? 'soft' : 'plain'}>
                {exercise.name}
              </Text>
              <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
            </Stack>
          </Touchable>
          <IconButton
            icon="more"
            label={t('logger.card.options', { name: exercise.name })}
            onPress={() => onMenu(entry.key)}
          />
          <TickCircle entry={entry} name={exercise.name} onPress={() => onTick(entry)} />
        </Row>
        {isOpen && (
          <Stack gap="sm" style={styles.body}>
            <Remark icon="comment" label={t('logger.card.cue')} words={item.cue} />
            <Remark icon="note" label={t('logger.note.label')} words={item.note} />
            {panel}
          </Stack>
        )}
        {!isOpen && sets.length > 0 && (
          // The title does the same for a screen reader or a keyboard.
          <Pressable accessible={false} tabIndex={-1} onPress={() => onToggle(entry, true)}>
            <Row wrap gap="xs" style={styles.chips}>
              {sets.map(set => (
                <SetChip key={set.id} exercise={exercise} set={set} />
              ))}
            </Row>
          </Pressable>
        )}
      </Card>
    </View>
  );
}

/** Entries are rebuilt at every set, so a card compares what is in its own. */
export const ExerciseCard = memo(
  EntryCard,
  ({ entry: before, ...was }, { entry: after, ...is }) =>
    shallowEqual(was, is) && before.item === after.item && shallowEqual(before.sets, after.sets),
);

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  header: { paddingRight: space.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  stripe: { width: 3, alignSelf: 'stretch', borderRadius: radius.pill },
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
  remark: { paddingHorizontal: space.xs },
  remarkIcon: { paddingTop: 2 },
  chips: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
