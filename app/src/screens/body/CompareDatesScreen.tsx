import {
  compareText,
  type DatedValue,
  METRIC_KEYS,
  type MetricKey,
  pointAsOf,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { changeTone } from '../../components/body/metricLook';
import { useMetric } from '../../components/body/useMetric';
import { Screen } from '../../components/Screen';
import { SideBySide } from '../../components/SideBySide';
import { WhenLoaded } from '../../components/sync';
import { Card, DateField, EmptyState, Icon, Row, Stack, Text } from '../../components/ui';
import { selectMetricHistories } from '../../store/body/selectors';
import { useAppSelector } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { formatReading, formatShortDay, metricName } from '../../utils/formatBody';

function MetricComparison({
  metricKey,
  from,
  to,
}: {
  metricKey: MetricKey;
  from: string;
  to: string;
}) {
  const { t } = useTranslation();
  const { points, goal, system, today } = useMetric(metricKey);
  const [before, after] = [pointAsOf(points, from), pointAsOf(points, to)];
  const change = before && after && before !== after ? after.value - before.value : null;

  const side = (point: DatedValue | undefined, align?: 'right') => (
    <Stack grow gap="none">
      <Text variant="value" align={align}>
        {point ? formatReading(metricKey, point.value, system) : t('body.stats.none')}
      </Text>
      <Text variant="detail" align={align}>
        {point ? formatShortDay(point.date, today) : t('body.chart.noReading')}
      </Text>
    </Stack>
  );
  return (
    <Card padding="md" gap="xs" label={metricName(metricKey)}>
      <Row justify="space-between">
        <Text variant="eyebrow">{metricName(metricKey)}</Text>
        {change !== null && (
          <Text variant="strong" tone={changeTone(from < to ? change : -change, goal)}>
            {formatReading(metricKey, change, system, { signed: true })}
          </Text>
        )}
      </Row>
      <Row>
        {side(before)}
        <Icon name="arrowRight" size={16} tone="muted" />
        {side(after, 'right')}
      </Row>
    </Card>
  );
}

function Comparison() {
  const { t } = useTranslation();
  const today = usePatientToday();
  const histories = useAppSelector(selectMetricHistories, shallowEqual);
  const firstDayOf = (key: MetricKey) => histories[key].points[0]?.date;
  const [from, setFrom] = useState(
    () =>
      firstDayOf('weight_kg') ??
      METRIC_KEYS.flatMap(key => firstDayOf(key) ?? []).sort(compareText)[0] ??
      today,
  );
  const [to, setTo] = useState(today);
  const recorded = METRIC_KEYS.filter(key =>
    [from, to].some(day => pointAsOf(histories[key].points, day)),
  );
  return (
    <>
      <SideBySide>
        <DateField
          grow
          label={t('body.compare.from')}
          max={today}
          value={from}
          onChange={setFrom}
        />
        <DateField grow label={t('body.compare.to')} max={today} value={to} onChange={setTo} />
      </SideBySide>
      <Text variant="detail">{t('body.compare.help')}</Text>
      {recorded.length === 0 && (
        <EmptyState compact icon="calendar" title={t('body.compare.nothing')} />
      )}
      {recorded.map(key => (
        <MetricComparison key={key} metricKey={key} from={from} to={to} />
      ))}
    </>
  );
}

export function CompareDatesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('body.compare.title')}>
      <WhenLoaded>
        <Comparison />
      </WhenLoaded>
    </Screen>
  );
}
