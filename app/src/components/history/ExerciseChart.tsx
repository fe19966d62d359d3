import {
  type BestKind,
  dailyTops,
  groupBy,
  standingBests,
  toShown,
  unitOf,
  volumeOf,
} from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../store/hooks';
import type { TrainedExercise } from '../../store/training/overview';
import { palette } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { formatBestValue, formatSet, toShownPace } from '../../utils/formatTraining';
import { useToday } from '../../utils/useClock';
import { type ChartSeries, type Period, PeriodPicker, periodStart, TimeChart } from '../chart';
import { Card, Segmented } from '../ui';

const PERIODS: Period[] = ['month', 'quarter', 'halfYear', 'year', 'all'];

/** Each day's top set for one kind of best, over the day's volume, with the bests marked. */
export function ExerciseChart({ exercise, history }: TrainedExercise) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const today = useToday();
  const { sets, beaten } = history;
  const kinds = standingBests(history.state).map(best => best.kind);
  const [chosenKind, setKind] = useState<BestKind>();
  const kind = kinds.find(other => other === chosenKind) ?? kinds[0] ?? 'max_load';
  const tops = useMemo(() => dailyTops(exercise, kind, sets), [exercise, kind, sets]);
  const lastDay = tops[tops.length - 1]?.date ?? today;
  const firstDay = tops[0]?.date ?? today;
  const fillsQuarter =
    firstDay < periodStart('quarter', today) && lastDay >= periodStart('month', today);
  const [period, setPeriod] = useState<Period>(fillsQuarter ? 'quarter' : 'all');
  const setsByDay = useMemo(() => groupBy(sets, set => set.date), [sets]);
  const topsByDay = useMemo(() => new Map(tops.map(top => [top.date, top])), [tops]);
  const isLoad = kind === 'max_load' || kind === 'est_1rm';
  const isTime = kind === 'fastest' || exercise.metric === 'duration';

  const series = useMemo((): ChartSeries[] => {
    function shown(value: number) {
      if (kind === 'fastest') return toShownPace(value, system);
      if (isLoad) return toShown(value, unitOf('mass', system));
      return exercise.metric === 'distance' ? toShown(value, unitOf('distance', system)) : value;
    }
    const setsOn = (date: string) => setsByDay.get(date) ?? [];
    const points = tops.map(({ date, value }) => ({ date, value: shown(value) }));
    const bestDays = points.filter(({ date }) =>
      setsOn(date).some(set => beaten.get(set.id)?.some(best => best.kind === kind)),
    );
    const volume: ChartSeries = {
      kind: 'bars',
      axis: 'second',
      color: palette.slateDeep,
      label: t('history.figures.volume'),
      points: tops.map(({ date }) => ({ date, value: shown(volumeOf(exercise, setsOn(date))) })),
    };
    const label = t(kind === 'fastest' ? 'history.exercise.topPace' : 'history.exercise.top');
    return [
      ...(isLoad ? [volume] : []),
      { kind: 'line', points, color: palette.mint, dots: true, label },
      { kind: 'markers', points: bestDays, label: t('history.personalBest') },
    ];
  }, [beaten, exercise, isLoad, kind, setsByDay, system, t, tops]);

  function readDay(date: string) {
    const top = topsByDay.get(date);
    if (!top) return { value: '' };
    const value = formatBestValue(exercise, kind, top.value, system);
    const set = formatSet(exercise, top.set, system);
    const volumeKg = volumeOf(exercise, setsByDay.get(date) ?? []);
    const volume = formatQuantity(volumeKg, 'mass', system, { decimals: 0 });
    const details = [set !== value && set, isLoad && t('history.exercise.volume', { volume })];
    return { value, detail: details.filter(Boolean).join(' · ') };
  }

  if (tops.length === 0) return null;
  return (
    <Card>
      {kinds.length > 1 && (
        <Segmented
          label={t('history.exercise.chartOf')}
          options={kinds.map(value => ({ value, label: t(`history.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <TimeChart
        from={periodStart(period, today, firstDay)}
        to={lastDay > today ? lastDay : today}
        series={series}
        summary={t('history.exercise.chart', {
          kind: t(`history.kinds.${kind}`),
          name: exercise.name,
        })}
        readDay={readDay}
        scale={isTime ? 'seconds' : kind === 'max_reps' ? 'count' : 'decimal'}
        emptyText={t('history.exercise.nothingInPeriod')}
      />
      <PeriodPicker value={period} onChange={setPeriod} periods={PERIODS} />
    </Card>
  );
}
