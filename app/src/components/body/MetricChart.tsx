import {
  changeSince,
  dailyAverage,
  type DatedValue,
  inMetricUnit,
  type MetricKey,
  METRICS,
  sumBy,
} from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../../theme';
import { formatDay, formatNumber } from '../../utils/format';
import { formatReading, metricName, readingParts, sourceName } from '../../utils/formatBody';
import { type ChartSeries, type Period, PeriodPicker, periodStart, TimeChart } from '../chart';
import { Card, Divider, Row, Stat, ToggleRow } from '../ui';
import { changeTone } from './metricLook';
import { useKcalOverlay } from './useKcalOverlay';
import { useMetric } from './useMetric';

const READING_GAP_DAYS = 7;
const TREND_GAP_DAYS = 45;
/** Enough points to show a shape. */
const FEW_POINTS = 8;

/** The shortest of the usual periods that has something to show. */
function openingPeriod(points: readonly DatedValue[], today: string): Period {
  const earliestNeeded = (points.at(-FEW_POINTS) ?? points[0])?.date ?? today;
  const periods = ['month', 'quarter', 'halfYear', 'year'] as const;
  return periods.find(period => periodStart(period, today) <= earliestNeeded) ?? 'all';
}

export function MetricChart({ metricKey }: { metricKey: MetricKey }) {
  const { t } = useTranslation();
  const { days, points, trend, latest, goal, system, today } = useMetric(metricKey);
  const [chosen, setPeriod] = useState<Period>();
  const [showsKcal, setShowsKcal] = useState(false);
  const period = chosen ?? openingPeriod(points, today);
  // A reading made before flying west can be dated tomorrow.
  const to = latest && latest.date > today ? latest.date : today;
  const from = periodStart(period, to, points[0]?.date);
  const kcal = useKcalOverlay(showsKcal, from, to);
  const isSteps = metricKey === 'steps';

  const series = useMemo((): ChartSeries[] => {
    const shown = (value: number) => inMetricUnit(metricKey, value, system);
    const convert = (all: DatedValue[]) =>
      all.map(({ date, value }) => ({ date, value: shown(value) }));
    const own: ChartSeries[] = isSteps
      ? [{ kind: 'bars', points, color: palette.slate }]
      : [
          {
            kind: 'line',
            points: convert(points),
            color: palette.blue,
            faint: true,
            dots: true,
            maxGapDays: READING_GAP_DAYS,
            label: t('body.chart.readings'),
          },
          {
            kind: 'line',
            points: convert(trend),
            color: palette.mint,
            maxGapDays: TREND_GAP_DAYS,
            label: t('body.chart.trend'),
          },
        ];
    if (goal) {
      const label = t('body.chart.goal', {
        value: formatReading(metricKey, goal.targetValue, system),
      });
      own.push({ kind: 'goal', value: shown(goal.targetValue), color: palette.inkSoft, label });
    }
    return [...own, ...kcal.series];
  }, [metricKey, isSteps, points, trend, goal, system, kcal.series, t]);

  const indexOf = useMemo(() => new Map(points.map(({ date }, index) => [date, index])), [points]);
  const format = (value: number) => formatReading(metricKey, value, system);
  function readDay(date: string) {
    const index = indexOf.get(date) ?? -1;
    const [reading, level] = [days[index]?.counted, trend[index]];
    const details = [
      level && !isSteps && t('body.chart.trendAt', { value: format(level.value) }),
      kcal.readDay(date) ?? (reading && sourceName(reading)),
    ];
    return {
      value: reading ? format(reading.value) : t('body.chart.noReading'),
      detail: details.filter(Boolean).join(' · '),
    };
  }

  const inPeriod = points.filter(point => point.date >= from);
  const [first] = inPeriod;
  const average =
    (isSteps ? dailyAverage(points, from, today) : null) ??
    sumBy(inPeriod, point => point.value) / inPeriod.length;
  const change = isSteps ? null : changeSince(trend, from)?.change;
  const summary =
    first && latest
      ? t('body.chart.summary', {
          metric: metricName(metricKey),
          count: inPeriod.length,
          first: format(first.value),
          from: formatDay(first.date, 'dated'),
          last: format(latest.value),
          to: formatDay(latest.date, 'dated'),
          average: format(average),
        })
      : t('chart.empty');

  return (
    <>
      <PeriodPicker value={period} onChange={setPeriod} />
      <Card gap="md">
        <TimeChart
          from={from}
          to={to}
          series={series}
          summary={summary}
          readDay={readDay}
          scale={METRICS[metricKey].decimals === 0 ? 'count' : 'decimal'}
          height={showsKcal ? 240 : 200}
        />
        {first && (
          <>
            <Divider />
            <Row wrap align="flex-start" justify="space-between" gap="md">
              <Stat
                size="small"
                label={t('body.stats.average')}
                {...readingParts(metricKey, average, system)}
              />
              {typeof change === 'number' && (
                <Stat
                  size="small"
                  label={t('body.stats.change')}
                  tone={changeTone(change, goal)}
                  {...readingParts(metricKey, change, system, { signed: true })}
                />
              )}
              <Stat
                size="small"
                label={t('body.stats.recorded')}
                value={formatNumber(inPeriod.length)}
                unit={t('body.stats.days', { count: inPeriod.length })}
              />
            </Row>
          </>
        )}
        {metricKey === 'weight_kg' && (
          <ToggleRow
            label={t('body.chart.showKcal')}
            detail={showsKcal && kcal.isEmpty ? t('body.chart.noKcal') : undefined}
            value={showsKcal}
            onChange={setShowsKcal}
          />
        )}
      </Card>
    </>
  );
}
