import { daysBetween, shiftDay } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodDays } from '../../store/nutrition/hooks';
import { nutrientColors, palette } from '../../theme';
import { formatNumber } from '../../utils/format';
import type { ChartSeries } from '../chart';

/** Daily kcal against the prescribed target, to draw under the weight. */
export function useKcalOverlay(isShown: boolean, from: string, to: string) {
  const { t } = useTranslation();
  // While it is hidden, the range is empty and no food is read.
  const days = useFoodDays(isShown ? from : shiftDay(to, 1), to);

  return useMemo(() => {
    // Over a long period a bar is an average, which a partly logged day would drag down.
    const eaten = days
      .filter(day => day.status === 'logged')
      .map(({ date, totals }) => ({ date, value: totals.kcal }));
    const targets = days.map(({ date, target }) => ({ date, value: target?.kcal ?? null }));
    const series: ChartSeries[] = [
      {
        kind: 'bars',
        points: eaten,
        label: t('body.chart.kcal'),
        axis: 'second',
        color: palette.slateDeep,
      },
      {
        kind: 'target',
        points: targets,
        label: t('body.chart.kcalTarget'),
        axis: 'second',
        color: nutrientColors.kcal,
      },
    ];

    function readDay(date: string) {
      const day = days[daysBetween(from, date)];
      if (!day || day.status === 'not_logged') return undefined;
      const kcal = formatNumber(day.totals.kcal);
      if (day.status === 'partly_logged') return t('body.chart.kcalPartly', { eaten: kcal });
      return day.target
        ? t('body.chart.kcalOfTarget', { eaten: kcal, target: formatNumber(day.target.kcal) })
        : t('body.chart.kcalEaten', { eaten: kcal });
    }
    return { series, readDay, isEmpty: eaten.length === 0 };
  }, [days, from, t]);
}
