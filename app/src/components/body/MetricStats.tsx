import {
  changeSince,
  dailyAverage,
  type MetricKey,
  METRICS,
  shiftDay,
  weeklyRate,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { formatDaysAgo } from '../../utils/format';
import { formatReading, formatShortDay, readingParts } from '../../utils/formatBody';
import { SideBySide } from '../SideBySide';
import { Card, Divider, Stat } from '../ui';
import { changeTone } from './metricLook';
import { useMetric } from './useMetric';

function StepStats() {
  const { t } = useTranslation();
  const { points, latest, system, today } = useMetric('steps');
  const figure = (value: number | null | undefined) => ({
    value:
      typeof value === 'number' ? readingParts('steps', value, system).value : t('body.stats.none'),
  });
  const over = (days: number) => dailyAverage(points, shiftDay(today, -days), today);
  return (
    <Card wash="slate" gap="md">
      <Stat
        size="large"
        label={t('body.stats.latest')}
        {...figure(latest?.value)}
        detail={latest && formatDaysAgo(latest.date, today)}
      />
      <Divider />
      <SideBySide>
        <Stat grow label={t('body.stats.weekAverage')} {...figure(over(7))} />
        <Stat grow label={t('body.stats.monthAverage')} {...figure(over(30))} />
      </SideBySide>
    </Card>
  );
}

function TrendStats({ metricKey }: { metricKey: MetricKey }) {
  const { t } = useTranslation();
  const { points, trend, latest, goal, system, today } = useMetric(metricKey);
  const level = trend.at(-1);
  if (!latest || !level) return null;

  const change = (value: number | null | undefined, decimals = METRICS[metricKey].decimals) =>
    typeof value === 'number'
      ? {
          ...readingParts(metricKey, value, system, { signed: true, decimals }),
          tone: changeTone(value, goal),
        }
      : { value: t('body.stats.none') };
  const rate = weeklyRate(points, today);
  const total = changeSince(trend);

  return (
    <Card wash="slate" gap="md">
      <Stat
        size="large"
        testID="trend"
        label={t(metricKey === 'weight_kg' ? 'body.stats.trendWeight' : 'body.stats.trend')}
        {...readingParts(metricKey, level.value, system)}
        detail={t('body.entry.last', {
          value: formatReading(metricKey, latest.value, system),
          day: formatShortDay(latest.date, today),
        })}
      />
      <Divider />
      <SideBySide>
        <Stat
          grow
          label={t('body.stats.perWeek')}
          {...change(rate?.change, METRICS[metricKey].decimals + 1)}
          detail={
            rate ? t('body.stats.lastWeeks', { weeks: rate.weeks }) : t('body.stats.perWeekPending')
          }
        />
        <Stat
          grow
          label={t('body.stats.sinceStart')}
          {...change(total?.change)}
          detail={total ? formatShortDay(total.since, today) : undefined}
        />
      </SideBySide>
    </Card>
  );
}

export const MetricStats = ({ metricKey }: { metricKey: MetricKey }) =>
  metricKey === 'steps' ? <StepStats /> : <TrendStats metricKey={metricKey} />;
