import { compareText, filterExercises, MUSCLE_GROUPS, type MuscleGroup } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BestMomentRow } from '../../components/history/BestMomentRow';
import { TrainedExerciseCard } from '../../components/history/TrainedExerciseCard';
import { Pane, usePaneListProps } from '../../components/Pane';
import { WhenLoaded } from '../../components/sync';
import {
  Button,
  Card,
  ChipGroup,
  EmptyState,
  SearchField,
  SectionHeading,
  Stack,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector, useIsCoach } from '../../store/hooks';
import {
  bestMoments,
  haveSameHistories,
  selectTrainedExercises,
  type TrainedExercise,
} from '../../store/training/overview';
import { useToday } from '../../utils/useClock';

const RECENT_BESTS = 3;

const lastTrained = ({ history }: TrainedExercise) => history.state.last?.startedAt ?? '';

function Bests() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listProps = usePaneListProps();
  const isCoach = useIsCoach();
  const today = useToday();
  const trained = useAppSelector(selectTrainedExercises, haveSameHistories);
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<MuscleGroup | 'all'>('all');
  const recent = useMemo(() => bestMoments(trained, RECENT_BESTS), [trained]);
  const groups = MUSCLE_GROUPS.filter(key => trained.some(it => it.exercise.muscleGroup === key));

  const shown = useMemo(() => {
    const latestFirst = trained
      .filter(({ exercise }) => group === 'all' || exercise.muscleGroup === group)
      .sort((a, b) => compareText(lastTrained(b), lastTrained(a)));
    const byExercise = new Map(latestFirst.map(item => [item.exercise, item]));
    return filterExercises(query, [...byExercise.keys()]).flatMap(it => byExercise.get(it) ?? []);
  }, [group, query, trained]);

  const importButton = isCoach ? null : (
    <Button
      variant="quiet"
      icon="download"
      title={t('history.bests.import')}
      onPress={() => navigation.navigate('Import')}
    />
  );

  if (trained.length === 0) {
    return (
      <Pane>
        <EmptyState
          icon="trophy"
          title={t('history.empty.bests')}
          message={t(isCoach ? 'history.empty.coachHelp' : 'history.empty.bestsHelp')}
        />
        {importButton}
      </Pane>
    );
  }

  const header = (
    <Stack gap="sm">
      <SearchField label={t('history.bests.search')} value={query} onChange={setQuery} />
      {query === '' && recent.length > 0 && (
        <>
          <SectionHeading
            title={t('history.bests.recent')}
            action={{
              label: t('common.seeAll'),
              onPress: () => navigation.navigate('BestsTimeline'),
            }}
          />
          <Card wash="gold" gap="lg" label={t('history.bests.recent')}>
            {recent.map(moment => (
              <BestMomentRow key={moment.set.id} moment={moment} today={today} />
            ))}
          </Card>
        </>
      )}
      <SectionHeading title={t('history.bests.exercises')} />
      {(groups.length > 1 || group !== 'all') && (
        <ChipGroup
          flow="scroll"
          label={t('history.bests.group')}
          options={[
            { value: 'all' as const, label: t('history.bests.allGroups') },
            ...groups.map(value => ({ value, label: t(`common.muscles.${value}`) })),
          ]}
          value={group}
          onChange={setGroup}
        />
      )}
    </Stack>
  );

  return (
    <FlatList
      {...listProps}
      data={shown}
      initialNumToRender={3}
      windowSize={5}
      keyExtractor={item => item.exercise.id}
      ListHeaderComponent={header}
      ListFooterComponent={importButton}
      ListEmptyComponent={
        <EmptyState
          compact
          icon="search"
          title={t('history.empty.match')}
          message={t('history.empty.matchHelp')}
        />
      }
      renderItem={({ item }) => <TrainedExerciseCard {...item} today={today} />}
    />
  );
}

/** The Bests part of the Train tab and of client detail. It scrolls itself. */
export function BestsPane() {
  return (
    <WhenLoaded>
      <Bests />
    </WhenLoaded>
  );
}
