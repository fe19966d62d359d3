import { type FoodDay, type Nutrient, NUTRIENTS } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../../../theme';
import { withUnit } from '../../../utils/format';
import { formatTotal, formatNutrient, nutrientUnit } from '../../../utils/formatNutrition';
import { type ChartSeries, TimeChart } from '../../chart';
import { Card, ChipGroup } from '../../ui';
import { DAY_LOOKS, dayLookOf } from './dayLooks';

interface IntakeChartProps {
  from: string;
  to: string;
  today: string;
  days: readonly FoodDay[];
}

export function IntakeChart({ from, to, today, days }: IntakeChartProps) {
  const { t } = useTranslation();
  const [nutrient, setNutrient] = useState<Nutrient>('kcal');

  const series = useMemo((): ChartSeries[] => {
    const bars = Object.values(DAY_LOOKS).map(look => ({
      kind: 'bars' as const,
      color: look.color,
      label: t(look.label),
      points: days
        .filter(day => day.status !== 'not_logged' && dayLookOf(day, nutrient, today) === look)
        .map(day => ({ date: day.date, value: day.totals[nutrient] })),
    }));
    const targets = days.map(day => ({ date: day.date, value: day.target?.[nutrient] ?? null }));
    return [
      ...bars.filter(({ points }) => points.length > 0),
      { kind: 'target', points: targets, color: palette.ink, label: t('nutrition.rings.target') },
    ];
  }, [days, nutrient, today, t]);

  function readDay(date: string) {
    const day = days.find(each => each.date === date);
    if (!day || day.status === 'not_logged') return { value: t('nutrition.status.not_logged') };
    const target =
      day.target &&
      t('nutrition.trends.target', { amount: formatNutrient(day.target[nutrient], nutrient) });
    return {
      value: withUnit(formatTotal(day, nutrient), nutrientUnit(nutrient)),
      detail: [t(dayLookOf(day, nutrient, today).label), target].filter(Boolean).join(' · '),
    };
  }

  return (
    <Card>
      <ChipGroup
        flow="fill"
        label={t('nutrition.trends.nutrient')}
        options={NUTRIENTS.map(value => ({ value, label: t(`nutrition.nutrients.${value}`) }))}
        value={nutrient}
        onChange={setNutrient}
      />
      <TimeChart
        from={from}
        to={to}
        series={series}
        summary={t('nutrition.trends.summary', { nutrient: t(`nutrition.nutrients.${nutrient}`) })}
        emptyText={t('nutrition.trends.empty')}
        readDay={readDay}
      />
    </Card>
  );
}
