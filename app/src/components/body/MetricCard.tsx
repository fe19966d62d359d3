import { changeSince, dailyAverage, type MetricKey, shiftDay } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/navigate';
import { palette } from '../../theme';
import { formatDaysAgo, formatNumber } from '../../utils/format';
import {
  formatReading,
  formatShortDay,
  metricName,
  readingParts,
  sourceName,
} from '../../utils/formatBody';
import { type Period, periodStart, Sparkline } from '../chart';
import { Card, Stack, Stat, Text } from '../ui';
import { changeTone } from './metricLook';
import { useMetric } from './useMetric';

interface Props {
  metricKey: MetricKey;
  /** `hero` leads the overview, and `tile` sits on Today. */
  look?: 'plain' | 'hero' | 'tile';
}

const SPARK_DAYS = 90;
const NO_BREAK_SPACE = '\u00a0';

function Change({ metricKey, period }: { metricKey: MetricKey; period: Period }) {
  const { t } = useTranslation();
  const { points, trend, goal, system, today } = useMetric(metricKey);
  if (metricKey === 'steps') {
    const average = dailyAverage(points, shiftDay(today, -7), today);
    if (average === null) return null;
    return (
      <Text variant="label" tone="soft">
        {t('body.dailyAverage', { value: formatNumber(average) })}
      </Text>
    );
  }
  // Weight and pulse swing from day to day, so their change is the trend's, and says so.
  const isNoisy = metricKey === 'weight_kg' || metricKey === 'resting_hr';
  const series = isNoisy ? trend : points;
  // Someone who measures seldom still sees the change from their previous reading.
  const recent = changeSince(series, periodStart(period, today)) ?? changeSince(series.slice(-2));
  if (!recent) return null;
  return (
    <Text variant="label" tone={changeTone(recent.change, goal)}>
      {t(isNoisy ? 'body.trendSince' : 'body.changeSince', {
        change: formatReading(metricKey, recent.change, system, { signed: true }),
        day: formatShortDay(recent.since, today).replace(/ /g, NO_BREAK_SPACE),
      })}
    </Text>
  );
}

/** A metric at a glance: the latest value, how its trend has moved, and a sparkline. */
export function MetricCard({ metricKey, look = 'plain' }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { points, trend, latest, system, today } = useMetric(metricKey);
  const spark = useMemo(() => {
    const from = shiftDay(points.at(-1)?.date ?? today, -SPARK_DAYS);
    return trend.filter(point => point.date >= from);
  }, [points, trend, today]);

  const source =
    latest && latest.source !== 'manual' && sourceName({ ...latest, recordedBy: null });
  const figure = latest
    ? {
        ...readingParts(metricKey, latest.value, system),
        detail: [formatDaysAgo(latest.date, today), source].filter(Boolean).join(' · '),
      }
    : { value: t('body.stats.none'), detail: t('body.notRecorded') };

  return (
    <Card
      grow={look !== 'hero'}
      wash={look === 'plain' ? undefined : 'slate'}
      padding={look === 'hero' ? 'lg' : 'md'}
      testID={`metric-${metricKey}`}
      onPress={() => navigation.navigate('Metric', { metricKey })}
    >
      <Stack gap="xs" style={styles.figures}>
        <Stat
          label={metricName(metricKey)}
          size={look === 'hero' ? 'large' : 'medium'}
          {...figure}
        />
        <Change metricKey={metricKey} period={look === 'tile' ? 'week' : 'month'} />
      </Stack>
      {spark.length > 1 && (
        <Sparkline
          points={spark}
          height={look === 'hero' ? 56 : 32}
          color={look === 'plain' ? palette.slate : palette.mint}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { flexGrow: 1 } });
