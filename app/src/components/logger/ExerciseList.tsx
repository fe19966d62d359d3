import {
  entriesOf,
  entryKey,
  entryToWorkOn,
  type Exercise,
  isSettled,
  unplannedItem,
  type WorkoutEntry,
  type WorkoutExercise,
  type WorkoutLog,
} from '@coachfit/core';
import { Fragment, type ReactNode, startTransition, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { EnteredSet } from '../../store/logger/workouts';
import { selectExercise, selectWorkoutSets } from '../../store/training/selectors';
import { useUnhurriedSelector } from '../../store/useUnhurriedSelector';
import { space } from '../../theme';
import { Button, Card, columnStyle, EmptyState, Text } from '../ui';
import { AddExerciseButton } from './AddExerciseButton';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseMenu } from './ExerciseMenu';
import { GroupHeading } from './GroupHeading';
import { NextSetPanel } from './NextSetPanel';
import { TapShield } from './TapShield';
import { focusOn, useCardFocus } from './useCardFocus';
import { useKeepInView } from './useKeepInView';
import { useLogSet } from './useLogSet';

interface ExerciseListProps {
  workout: WorkoutLog;
  onChange: (changes: Partial<WorkoutLog>) => Promise<unknown>;
  /** Only while the workout is live. */
  onFinish?: () => void;
  /** Shown above the cards. */
  children?: ReactNode;
  /** Shown below them. */
  footer?: ReactNode;
}

export function ExerciseList({ workout, onChange, onFinish, footer, children }: ExerciseListProps) {
  const { t } = useTranslation();
  const sets = useUnhurriedSelector(selectWorkoutSets, workout.id);
  const entries = useMemo(() => entriesOf(workout.exercises, sets), [workout.exercises, sets]);
  const exercises = useAppSelector(
    state => entries.map(({ item }) => selectExercise(state, item.exerciseId)),
    shallowEqual,
  );
  const changeItems = (items: WorkoutExercise[]) => onChange({ exercises: items });
  const { focus, setFocus, menu, toggle, openMenu, tick } = useCardFocus(
    workout,
    entries,
    changeItems,
  );
  const { log, shield } = useLogSet(workout, entries);

  const dueKey = 'held' in focus ? focus.held : entryToWorkOn(entries, focus.from)?.key;
  const openKey = entries.find(entry => entry.key === dueKey)?.key;
  const isAllDone = !openKey && sets.length > 0 && entries.every(isSettled);
  const { scroller, content, target, scrollProps } = useKeepInView(openKey ?? undefined);

  function logIn(entry: WorkoutEntry, set: EnteredSet) {
    if (!shallowEqual(focus, focusOn(entry))) startTransition(() => setFocus(focusOn(entry)));
    return log(entry, set);
  }

  async function add({ id }: Exercise) {
    const listed = entries.find(entry => entry.item.exerciseId === id);
    if (!listed) await changeItems([...entries.map(entry => entry.item), unplannedItem(id)]);
    setFocus({ held: listed?.key ?? entryKey(id) });
  }

  /** The coach's order is kept, so a muscle group that comes round again gets a new heading. */
  function groupStartingAt(at: number): WorkoutEntry[] {
    const differs = (other: number) => exercises[other]?.muscleGroup !== exercises[at]?.muscleGroup;
    if (at > 0 && !differs(at - 1)) return [];
    const end = entries.findIndex((_, other) => other > at && differs(other));
    return entries.slice(at, end === -1 ? undefined : end);
  }

  const menuAt = entries.findIndex(entry => entry.key === menu.key);
  const [menuEntry, menuExercise] = [entries[menuAt], exercises[menuAt]];
  return (
    <>
      <ScrollView ref={scroller} {...scrollProps}>
        <View ref={content} collapsable={false} style={[columnStyle, styles.content]}>
          {children}
          {entries.length === 0 && (
            <EmptyState
              icon="dumbbell"
              title={t(onFinish ? 'logger.empty' : 'logger.emptyPast')}
              message={t('logger.emptyHelp')}
            />
          )}
          {entries.map((entry, at) => {
            const exercise = exercises[at];
            const isOpen = entry.key === openKey;
            const group = groupStartingAt(at);
            return (
              exercise && (
                <Fragment key={entry.key}>
                  {group.length > 0 && (
                    <GroupHeading
                      muscleGroup={exercise.muscleGroup}
                      done={group.filter(isSettled).length}
                      count={group.length}
                    />
                  )}
                  <ExerciseCard
                    ref={isOpen ? target : undefined}
                    entry={entry}
                    exercise={exercise}
                    onToggle={toggle}
                    onMenu={openMenu}
                    onTick={tick}
                    panel={
                      isOpen && (
                        <NextSetPanel
                          workout={workout}
                          entry={entry}
                          exercise={exercise}
                          onLog={logIn}
                        />
                      )
                    }
                  />
                </Fragment>
              )
            );
          })}
          {isAllDone && onFinish && (
            <View ref={target} collapsable={false}>
              <Card wash="mint">
                <Text variant="title">{t('logger.allDone')}</Text>
                <Text variant="detail">{t('logger.allDoneHelp')}</Text>
                <Button icon="flag" title={t('logger.finish.long')} onPress={onFinish} />
              </Card>
            </View>
          )}
          <AddExerciseButton isFirst={entries.length === 0} onPick={add} />
          {footer}
        </View>
      </ScrollView>
      <TapShield ref={shield} />
      {menuEntry && menuExercise && (
        <ExerciseMenu
          key={menu.count}
          opening={menu.opening}
          workout={workout}
          entries={entries}
          entry={menuEntry}
          exercise={menuExercise}
          onChange={changeItems}
          onFocus={key => setFocus({ from: key })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md - 2, paddingTop: space.md, paddingBottom: space.xxl },
});
