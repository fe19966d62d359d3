import type { Measurement, MetricKey } from '@coachfit/core';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MetricChart } from '../../components/body/MetricChart';
import { metricIcon } from '../../components/body/metricLook';
import { MetricStats } from '../../components/body/MetricStats';
import { ReadingDayCard } from '../../components/body/ReadingDayCard';
import { ReadingSheet } from '../../components/body/ReadingSheet';
import { useMetric } from '../../components/body/useMetric';
import { GoalCard } from '../../components/goals/GoalCard';
import { GoalSheet } from '../../components/goals/GoalSheet';
import { usePaneListProps } from '../../components/Pane';
import { Screen } from '../../components/Screen';
import { WhenLoaded } from '../../components/sync';
import { Button, EmptyState, IconButton, SectionHeading, Stack, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useIsCoach, usePatient } from '../../store/hooks';
import { formatNumber } from '../../utils/format';
import { metricName } from '../../utils/formatBody';

const Summary = memo(function SummaryView({ metricKey }: { metricKey: MetricKey }) {
  const { t } = useTranslation();
  const { readings, tracked } = useMetric(metricKey);
  const canSetGoal = !useIsCoach() && !tracked;
  const [settingGoal, setSettingGoal] = useState(false);
  return (
    <Stack>
      <MetricStats metricKey={metricKey} />
      <MetricChart metricKey={metricKey} />
      {metricKey !== 'steps' && <Text variant="detail">{t('body.stats.trendHelp')}</Text>}
      {tracked && <GoalCard tracked={tracked} />}
      {canSetGoal && (
        <Button
          variant="secondary"
          icon="target"
          title={t('goals.setFor')}
          onPress={() => setSettingGoal(true)}
        />
      )}
      <SectionHeading title={t('body.list.title')} detail={formatNumber(readings.length)} />
      <GoalSheet
        visible={settingGoal}
        metricKey={metricKey}
        onClose={() => setSettingGoal(false)}
      />
    </Stack>
  );
});

export function MetricScreen({ route }: ScreenProps<'Metric'>) {
  const { metricKey } = route.params;
  const { t } = useTranslation();
  const { days, today } = useMetric(metricKey);
  const { displayName } = usePatient();
  const list = usePaneListProps();
  const newestFirst = useMemo(() => [...days].reverse(), [days]);
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<Measurement>();
  const add = { label: t('body.add'), onPress: () => setAdding(true) };

  return (
    <Screen
      scroll={false}
      title={metricName(metricKey)}
      eyebrow={useIsCoach() ? displayName : undefined}
      actions={days.length > 0 && <IconButton icon="plus" variant="solid" {...add} />}
    >
      <WhenLoaded>
        <FlatList
          {...list}
          data={newestFirst}
          keyExtractor={day => day.date}
          initialNumToRender={4}
          windowSize={5}
          renderItem={({ item }) => <ReadingDayCard day={item} today={today} onEdit={setEditing} />}
          ListHeaderComponent={days.length > 0 ? <Summary metricKey={metricKey} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon={metricIcon(metricKey)}
              title={t('body.notRecorded')}
              message={t(`body.tips.${metricKey}`)}
              action={add}
            />
          }
        />
      </WhenLoaded>
      <ReadingSheet visible={adding} metricKey={metricKey} onClose={() => setAdding(false)} />
      <ReadingSheet
        visible={editing !== undefined}
        editing={editing}
        onClose={() => setEditing(undefined)}
      />
    </Screen>
  );
}
