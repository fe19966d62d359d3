import {
  entriesOf,
  type Exercise,
  workingSets,
  type WorkoutEntry,
  type WorkoutLog,
} from '@coachfit/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useAppSelector } from '../../store/hooks';
import type { EnteredSet } from '../../store/logger/workouts';
import { selectWorkoutSets } from '../../store/training/selectors';
import { selectIsBest } from '../../store/training/totals';
import { useAfterPaint } from '../../utils/useAfterPaint';
import { selectIsWaiting } from '../sync/UnsentMark';
import { valuesOf } from './feats';
import { SetEditorSheet } from './SetEditorSheet';
import { SetRow } from './SetRow';

const JUST_LOGGED_MS = 2000;

interface SetRowsProps {
  workout: WorkoutLog;
  /** As the rest of the screen knows it, which is a moment behind. */
  entry: WorkoutEntry;
  exercise: Exercise;
  due: EnteredSet | null;
  isDueBest: boolean;
  onLog: () => void;
}

/** The sets done, then the one due. It reads them for itself, to show a new one before all else. */
export function SetRows({ workout, entry, exercise, due, isDueBest, onLog }: SetRowsProps) {
  const all = useAppSelector(state => selectWorkoutSets(state, workout.id));
  const sets = entriesOf(workout.exercises, all).find(({ key }) => key === entry.key)?.sets ?? [];
  const areBests = useAppSelector(state => sets.map(set => selectIsBest(state, set)), shallowEqual);
  const areWaiting = useAppSelector(
    state => sets.map(set => selectIsWaiting(state, 'setLog', set.id)),
    shallowEqual,
  );
  const fresh = sets.findLast(set => Date.now() - Date.parse(set.loggedAt ?? '') < JUST_LOGGED_MS);
  const movingId = useAfterPaint(!useReducedMotion() && fresh ? fresh.id : null);

  const [editedId, setEditedId] = useState<string>();
  const edited = sets.find(set => set.id === editedId);
  if (editedId && !edited) setEditedId(undefined);
  const edit = useLatestCallback((place: number) => setEditedId(sets[place]?.id));
  const log = useLatestCallback(onLog);

  const duePlace = Math.min(entry.sets.length, sets.length);
  const rows = due && duePlace === sets.length ? [...sets, due] : sets;
  return (
    <View style={styles.rows}>
      {rows.map((set, place) => (
        <SetRow
          key={place}
          {...valuesOf(set)}
          exercise={exercise}
          place={place}
          number={workingSets(rows.slice(0, place + 1)).length}
          isWarmup={set.isWarmup}
          isDone={set !== due}
          isBest={areBests[place] ?? isDueBest}
          isWaiting={areWaiting[place] ?? false}
          moves={sets[place]?.id === movingId}
          onEdit={edit}
          onLog={due && place === duePlace ? log : undefined}
        />
      ))}
      {edited && <SetEditorSheet set={edited} onClose={() => setEditedId(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 2 },
});
