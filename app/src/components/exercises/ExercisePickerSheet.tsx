import { type Exercise, MUSCLE_GROUPS, type MuscleGroup, searchExercises } from '@coachfit/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRecords } from '../../store/hooks';
import { selectRecentExerciseIds } from '../../store/logger/workouts';
import { radius } from '../../theme';
import { exerciseColor } from '../history/exerciseColor';
import {
  Button,
  ChipGroup,
  EmptyState,
  ListRow,
  SearchField,
  SectionHeading,
  Sheet,
  Text,
} from '../ui';
import { type ExerciseData, ExerciseForm } from './ExerciseForm';
import { measureOf } from './measures';

const PAGE = 20;
const MOST_RECENT = 8;

interface PickerProps {
  /** The sheet closes by itself afterwards. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
  /** Custom exercises to list before the catalogue. By default, those of the patient in view. */
  own?: readonly Exercise[];
  /** Saves a new custom exercise, which is then picked. Without it, none can be created. */
  onCreate?: (data: ExerciseData) => Promise<Exercise>;
  initialQuery?: string;
}

function Picker({ onPick, onClose, own, onCreate, initialQuery = '' }: PickerProps) {
  const { t } = useTranslation();
  const patientsOwn = useRecords('exercise');
  const [query, setQuery] = useState(initialQuery);
  const [group, setGroup] = useState<MuscleGroup | null>(null);
  const [shownCount, setShownCount] = useState(PAGE);
  const [isCreating, setIsCreating] = useState(false);
  const searched = useDeferredValue(query);
  const matches = useMemo(
    () =>
      searchExercises(searched, own ?? patientsOwn).filter(
        exercise => !group || exercise.muscleGroup === group,
      ),
    [searched, group, own, patientsOwn],
  );
  const name = query.trim();
  const recentIds = useAppSelector(selectRecentExerciseIds, shallowEqual);
  const recent = searched.trim()
    ? []
    : recentIds.flatMap(id => matches.find(match => match.id === id) ?? []).slice(0, MOST_RECENT);
  const others = matches.filter(match => !recent.includes(match));

  function pick(exercise: Exercise) {
    onClose();
    onPick(exercise);
  }

  if (isCreating && onCreate) {
    return (
      <>
        <ExerciseForm
          initial={{ name, muscleGroup: group }}
          onSubmit={async data => pick(await onCreate(data))}
        />
        <Button variant="quiet" title={t('common.back')} onPress={() => setIsCreating(false)} />
      </>
    );
  }

  const drawRow = (exercise: Exercise) => (
    <ListRow
      key={exercise.id}
      title={exercise.name}
      detail={[
        exercise.muscleGroup && t(`common.muscles.${exercise.muscleGroup}`),
        t(`logger.picker.metrics.${measureOf(exercise)}`),
      ]
        .filter(Boolean)
        .join(' · ')}
      leading={<View style={[styles.stripe, { backgroundColor: exerciseColor(exercise) }]} />}
      onPress={() => pick(exercise)}
    />
  );
  const createButton = onCreate && (
    <Button
      variant="secondary"
      icon="plus"
      title={name ? t('logger.picker.createNamed', { name }) : t('logger.picker.create')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <>
      <SearchField label={t('logger.picker.search')} value={query} onChange={setQuery} />
      <ChipGroup
        flow="scroll"
        label={t('history.bests.group')}
        options={[
          { value: null, label: t('history.bests.allGroups') },
          ...MUSCLE_GROUPS.map(value => ({ value, label: t(`common.muscles.${value}`) })),
        ]}
        value={group}
        onChange={setGroup}
      />
      {recent.length > 0 && (
        <View>
          <SectionHeading title={t('logger.picker.recent')} />
          {recent.map(drawRow)}
        </View>
      )}
      <View>
        {recent.length > 0 && <SectionHeading title={t('logger.picker.others')} />}
        {others.slice(0, shownCount).map(drawRow)}
      </View>
      {matches.length === 0 && (
        <EmptyState
          compact
          icon="search"
          title={t('logger.picker.none')}
          message={t('logger.picker.noneHelp')}
        />
      )}
      {others.length > shownCount && (
        <Button
          variant="quiet"
          title={t('logger.picker.showMore')}
          onPress={() => setShownCount(shownCount + 2 * PAGE)}
        />
      )}
      {createButton}
      <Text variant="caption" align="center">
        {t('logger.picker.credit')}
      </Text>
    </>
  );
}

/** Searches the catalogue and custom exercises, the recent and the common ones first. */
export function ExercisePickerSheet({
  visible,
  title,
  ...picker
}: PickerProps & { visible: boolean; title?: string }) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      visible={visible}
      title={title ?? t('logger.picker.title')}
      onClose={picker.onClose}
    >
      <Picker {...picker} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ stripe: { width: 3, height: 32, borderRadius: radius.pill } });
