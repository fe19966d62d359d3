import {
  type Exercise,
  entryKey,
  moveItem,
  swapFor,
  type WorkoutEntry,
  type WorkoutExercise,
  type WorkoutLog,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRestLength } from '../../store/logger/timers';
import { saveExercise } from '../../store/logger/workouts';
import { formatClock } from '../../utils/format';
import { ExercisePickerSheet } from '../exercises/ExercisePickerSheet';
import { MenuSheet, showError, showToast } from '../ui';
import { NoteSheet } from './NoteSheet';
import { RestLengthSheet } from './RestLengthSheet';
import { TickSheet } from './TickSheet';

interface ExerciseMenuProps {
  opening: 'menu' | 'tick';
  workout: WorkoutLog;
  entries: readonly WorkoutEntry[];
  entry: WorkoutEntry;
  exercise: Exercise;
  onChange: (items: WorkoutExercise[]) => Promise<unknown>;
  /** Asks for the card with this key to be opened. */
  onFocus: (key: string) => void;
}

/** An exercise's options, and the sheets that they lead to. It opens when it is mounted. */
export function ExerciseMenu({
  opening,
  workout,
  entries,
  entry,
  exercise,
  onChange,
  onFocus,
}: ExerciseMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<typeof opening | 'swap' | 'note' | 'rest' | null>(opening);
  const { item, sets } = entry;
  const restLength = useAppSelector(state => selectRestLength(state, item));
  const items = entries.map(other => other.item);
  const at = entries.indexOf(entry);
  const close = () => setSheet(null);

  const replaceWith = (replacements: WorkoutExercise[]) =>
    onChange(items.flatMap(other => (other === item ? replacements : other)));
  const moveTo = (place: number) => onChange(moveItem(items, at, place)).catch(showError);

  const toggleSkipped = () => replaceWith([{ ...item, skipped: !item.skipped }]).catch(showError);

  function swap(chosen: Exercise) {
    if (items.some(other => other.exerciseId === chosen.id)) {
      showToast({ tone: 'info', message: t('logger.card.alreadyIn', { name: chosen.name }) });
      return;
    }
    replaceWith(swapFor(entry, exercise, chosen)).then(
      () => onFocus(entryKey(chosen.id)),
      showError,
    );
  }

  const isRemovable = sets.length === 0 && item.targetSets === null;
  return (
    <>
      <MenuSheet
        visible={sheet === 'menu'}
        title={exercise.name}
        onClose={close}
        actions={[
          {
            icon: 'note',
            label: t(item.note ? 'logger.note.edit' : 'logger.note.add'),
            onPress: () => setSheet('note'),
          },
          workout.status === 'draft' && {
            icon: 'timer',
            label: t('logger.rest.length'),
            detail: restLength ? formatClock(restLength) : t('logger.rest.none'),
            onPress: () => setSheet('rest'),
          },
          {
            icon: 'history',
            label: t('logger.card.history'),
            onPress: () => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id }),
          },
          { icon: 'swap', label: t('logger.card.swap'), onPress: () => setSheet('swap') },
          at > 0 && {
            icon: 'arrowUp',
            label: t('logger.card.moveUp'),
            onPress: () => moveTo(at - 1),
          },
          at < items.length - 1 && {
            icon: 'arrowDown',
            label: t('logger.card.moveDown'),
            onPress: () => moveTo(at + 1),
          },
          isRemovable
            ? {
                icon: 'trash',
                label: t('logger.card.remove'),
                onPress: () => replaceWith([]).catch(showError),
              }
            : {
                icon: 'skip',
                label: t(item.skipped ? 'logger.card.unskip' : 'logger.card.skip'),
                onPress: toggleSkipped,
              },
        ]}
      />
      <TickSheet
        visible={sheet === 'tick'}
        workout={workout}
        entry={entry}
        exercise={exercise}
        onSkip={toggleSkipped}
        onClose={close}
      />
      <ExercisePickerSheet
        visible={sheet === 'swap'}
        title={t('logger.card.swap')}
        onPick={swap}
        onCreate={data => dispatch(saveExercise(data))}
        onClose={close}
      />
      {sheet === 'note' && (
        <NoteSheet
          title={exercise.name}
          note={item.note}
          onSave={note => replaceWith([{ ...item, note }])}
          onClose={close}
        />
      )}
      {sheet === 'rest' && <RestLengthSheet item={item} name={exercise.name} onClose={close} />}
    </>
  );
}
