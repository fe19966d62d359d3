import {
  entriesOf,
  entryKey,
  entryToWorkOn,
  type Exercise,
  isSettled,
  latestEntry,
  unplannedItem,
  type WorkoutEntry,
  type WorkoutExercise,
  type WorkoutLog,
} from '@coachfit/core';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectStopwatch } from '../../store/logger/timers';
import type { EnteredSet } from '../../store/logger/workouts';
import { selectExercise, selectWorkoutSets } from '../../store/training/selectors';
import { space } from '../../theme';

import { Button, Card, columnStyle, EmptyState, Text } from '../ui';
import { AddExerciseButton } from './AddExerciseButton';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseMenu } from './ExerciseMenu';
import { NextSetPanel } from './NextSetPanel';
import { TapShield } from './TapShield';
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

/** Which card is open: one that the patient holds open (or none), or whichever is due from here. */
type Focus = { held: string | null } | { from: string | undefined };

const focusOn = (entry: WorkoutEntry): Focus =>
  isSettled(entry) ? { held: entry.key } : { from: entry.key };

export function ExerciseList({ workout, onChange, onFinish, footer, children }: ExerciseListProps) {
  const { t } = useTranslation();

  const sets = useAppSelector(state => selectWorkoutSets(state, workout.id));
  const entries = useMemo(() => entriesOf(workout.exercises, sets), [workout.exercises, sets]);
  const exercises = useAppSelector(
    state => entries.map(({ item }) => selectExercise(state, item.exerciseId)),
    shallowEqual,
  );
  const timedKey = useAppSelector(state => selectStopwatch(state)?.entryKey);
  const [focus, setFocus] = useState<Focus>({ from: timedKey ?? latestEntry(entries)?.key });
  // The count remounts the menu, which is what opens it.
  const [menu, setMenu] = useState({ key: '', count: 0 });

  const { log, shield } = useLogSet(workout, entries);

  // Deferred, so that an exercise's last set is shown done before the next card is built.
  const openKey = useDeferredValue(
    'held' in focus ? focus.held : entryToWorkOn(entries, focus.from)?.key,
  );
  const isAllDone = !openKey && sets.length > 0 && entries.every(isSettled);
  const { scroller, content, target, scrollProps } = useKeepInView(openKey ?? undefined);

  const toggle = useCallback(
    (entry: WorkoutEntry, open: boolean) => setFocus(open ? focusOn(entry) : { held: null }),
    [],
  );
  const openMenu = useCallback(
    (key: string) => setMenu(({ count }) => ({ key, count: count + 1 })),
    [],
  );
  const changeItems = (items: WorkoutExercise[]) => onChange({ exercises: items });

  function logIn(entry: WorkoutEntry, set: EnteredSet) {
    if (!shallowEqual(focus, focusOn(entry))) setFocus(focusOn(entry));
    return log(entry, set);
  }

  async function add({ id }: Exercise) {
    const items = entries.map(entry => entry.item);
    if (!items.some(item => item.exerciseId === id)) {
      await changeItems([...items, unplannedItem(id)]);
    }
    setFocus({ held: entryKey(id) });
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
            return (
              exercise && (
                <ExerciseCard
                  key={entry.key}
                  ref={isOpen ? target : undefined}
                  entry={entry}
                  exercise={exercise}
                  onToggle={toggle}
                  onMenu={openMenu}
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
          entries={entries}
          entry={menuEntry}
          exercise={menuExercise}
          isLive={Boolean(onFinish)}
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
