import {
  type ExerciseMatch,
  KEEP_AS_CUSTOM,
  searchExercises,
  setProblem,
  type SetValues,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  ListCard,
  ListRow,
  SearchField,
  SectionHeading,
  Sheet,
  Text,
} from '../../components/ui';
import { useRecords } from '../../store/hooks';
import { formatAmount } from './amounts';

const RESULTS_SHOWN = 30;

/** A set with the values that the file has for this name. */
function typicalSet({ metric }: ExerciseMatch): SetValues {
  const isCounted = metric === 'weight_reps' || metric === 'reps';
  return {
    reps: isCounted ? 1 : null,
    seconds: isCounted ? null : 1,
    loadKg: null,
    distanceM: null,
  };
}

function MatchPicker({ match, onPick }: { match: ExerciseMatch; onPick: (id: string) => void }) {
  const { t } = useTranslation();
  const own = useRecords('exercise');
  const [query, setQuery] = useState('');
  const results = searchExercises(query, own)
    .filter(exercise => !setProblem(exercise, typicalSet(match)))
    .slice(0, RESULTS_SHOWN);
  const tick = <Icon name="check" tone="mint" />;
  return (
    <>
      <SearchField
        label={t('transfer.preview.searchExercises')}
        value={query}
        onChange={setQuery}
      />
      <View>
        <ListRow
          icon="plus"
          title={t('transfer.preview.keepAsCustom')}
          chevron={false}
          trailing={!match.match && tick}
          onPress={() => onPick(KEEP_AS_CUSTOM)}
        />
        {results.map(({ id, name, muscleGroup }) => (
          <ListRow
            key={id}
            title={name}
            detail={muscleGroup ? t(`common.muscles.${muscleGroup}`) : undefined}
            chevron={false}
            trailing={match.match?.id === id && tick}
            onPress={() => onPick(id)}
          />
        ))}
      </View>
      {results.length === 0 && <Text variant="detail">{t('transfer.preview.noExercises')}</Text>}
    </>
  );
}

interface ExerciseMatchesProps {
  matches: ExerciseMatch[];
  disabled: boolean;
  onChange: (name: string, exerciseId: string) => void;
}

export function ExerciseMatches({ matches, disabled, onChange }: ExerciseMatchesProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ match: ExerciseMatch; visible: boolean }>();
  const close = () => setEditing(editing && { ...editing, visible: false });
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('transfer.preview.exercises')} />
      <Text variant="detail">{t('transfer.preview.exercisesHint')}</Text>
      <ListCard>
        {matches.map((match, index) => (
          <ListRow
            key={index}
            icon={match.match ? 'link' : 'plus'}
            tone={match.match ? 'mint' : 'slate'}
            title={match.name}
            detail={
              match.match
                ? t('transfer.preview.matchedTo', match.match)
                : t('transfer.preview.newExercise')
            }
            trailing={<Text variant="detail">{formatAmount('workouts', match.sets)}</Text>}
            disabled={disabled}
            onPress={() => setEditing({ match, visible: true })}
          />
        ))}
      </ListCard>
      {editing && (
        <Sheet tall visible={editing.visible} onClose={close} title={editing.match.name}>
          <MatchPicker
            match={editing.match}
            onPick={id => {
              close();
              onChange(editing.match.name, id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
