import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BestMomentRow } from '../../components/history/BestMomentRow';
import { usePaneListProps } from '../../components/Pane';
import { Screen } from '../../components/Screen';
import { Card, EmptyState, SectionHeading, Stack } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import {
  bestMoments,
  haveSameHistories,
  selectTrainedExercises,
} from '../../store/training/overview';
import { formatDay } from '../../utils/format';
import { useToday } from '../../utils/useClock';

export function BestsTimelineScreen() {
  const { t } = useTranslation();
  const listProps = usePaneListProps();
  const today = useToday();
  const trained = useAppSelector(selectTrainedExercises, haveSameHistories);
  const moments = useMemo(() => bestMoments(trained), [trained]);
  const monthAt = (index: number) => moments[index]?.set.date.slice(0, 7);

  return (
    <Screen scroll={false} title={t('history.bests.timeline')}>
      <FlatList
        {...listProps}
        data={moments}
        keyExtractor={moment => moment.set.id}
        windowSize={5}
        ListEmptyComponent={<EmptyState icon="trophy" title={t('history.empty.bests')} />}
        renderItem={({ item, index }) => (
          <Stack>
            {monthAt(index) !== monthAt(index - 1) && (
              <SectionHeading title={formatDay(item.set.date, 'month')} />
            )}
            <Card padding="md">
              <BestMomentRow moment={item} today={today} />
            </Card>
          </Stack>
        )}
      />
    </Screen>
  );
}
