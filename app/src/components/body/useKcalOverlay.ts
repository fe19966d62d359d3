import { compareText, groupBy, sumBy } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../store/hooks';
import { nutrientColors } from '../../theme';
import { formatNumber } from '../../utils/format';
import type { ChartSeries } from '../chart';

/** Daily kcal against the prescribed target, to draw under the weight. */
export function useKcalOverlay(isShown: boolean, from: string, to: string) {
  const { t } = useTranslation();
  const entries = useRecords('foodEntry');
  const targets = useRecords('nutritionTarget');
  return useMemo(() => {
    const shown = isShown ? entries.filter(({ date }) => date >= from && date <= to) : [];
    const eaten = [...groupBy(shown, entry => entry.date)]
      .map(([date, foods]) => ({ date, value: sumBy(foods, food => food.kcal) }))
      .sort((a, b) => compareText(a.date, b.date));
    const steps = targets
      .map(({ effectiveFrom, kcal }) => ({ date: effectiveFrom, value: kcal }))
      .sort((a, b) => compareText(a.date, b.date));
    const eatenOn = new Map(eaten.map(({ date, value }) => [date, value]));
    const look = { axis: 'second', color: nutrientColors.kcal } as const;
    const series: ChartSeries[] = [
      { kind: 'bars', points: eaten, label: t('body.chart.kcal'), ...look },
      { kind: 'target', points: steps, label: t('body.chart.kcalTarget'), ...look },
    ];
    function readDay(date: string) {
      const kcal = eatenOn.get(date);
      if (kcal === undefined) return undefined;
      const target = steps.findLast(step => step.date <= date);
      return target
        ? t('body.chart.kcalOfTarget', {
            eaten: formatNumber(kcal),
            target: formatNumber(target.value),
          })
        : t('body.chart.kcalEaten', { eaten: formatNumber(kcal) });
    }
    return { series, readDay, isEmpty: eaten.length === 0 };
  }, [isShown, entries, targets, from, to, t]);
}
