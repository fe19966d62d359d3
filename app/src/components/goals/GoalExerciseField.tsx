import { liftsLoad, searchExercises } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRecords } from '../../store/hooks';
import { selectExercise } from '../../store/training/selectors';
import { Button, ListCard, ListRow, SearchField, Text } from '../ui';

interface Props {
  exerciseId: string | null;
  onChange: (exerciseId: string | null) => void;
}

const SHOWN = 5;

export function GoalExerciseField({ exerciseId, onChange }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const own = useRecords('exercise');
  const chosen = useAppSelector(state =>
    exerciseId ? selectExercise(state, exerciseId) : undefined,
  );

  if (chosen) {
    const change = (
      <Button
        compact
        variant="quiet"
        title={t('goals.form.changeExercise')}
        onPress={() => onChange(null)}
      />
    );
    return <ListRow icon="dumbbell" title={chosen.name} control={change} />;
  }
  const found = searchExercises(query, own).filter(liftsLoad).slice(0, SHOWN);
  return (
    <>
      <SearchField label={t('goals.form.exercise')} value={query} onChange={setQuery} />
      {found.length === 0 ? (
        <Text variant="detail">{t('goals.form.noExercise')}</Text>
      ) : (
        <ListCard>
          {found.map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => onChange(id)} />
          ))}
        </ListCard>
      )}
    </>
  );
}
