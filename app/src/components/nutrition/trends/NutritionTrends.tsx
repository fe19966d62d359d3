import { FOOD_PERIODS, type FoodPeriod, foodPeriodAt, shiftDay } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodDays, usePatientToday } from '../../../store/nutrition/hooks';
import { formatDay } from '../../../utils/format';
import { BelowTheFold } from '../../BelowTheFold';
import { ChipGroup, ListCard, SectionHeading, Stepper } from '../../ui';
import { WhenDaysLoaded } from '../WhenDaysLoaded';
import { Averages } from './Averages';
import { DayRow } from './DayRow';
import { IntakeChart } from './IntakeChart';

/** Intake against the targets over a period: the patient's trends and the coach's compliance view. */
export function NutritionTrends() {
  const { t } = useTranslation();
  const today = usePatientToday();
  const [period, setPeriod] = useState<FoodPeriod>('fortnight');
  const [anchor, setAnchor] = useState<string | null>(null);
  const { from, to } = foodPeriodAt(period, anchor ?? today);
  // Meals planned for days still to come are not intake.
  const days = useFoodDays(from, to < today ? to : today);

  function goLater() {
    const next = foodPeriodAt(period, shiftDay(to, period === 'fortnight' ? 14 : 1));
    setAnchor(next.to < today ? next.to : null);
  }

  const lastDay = formatDay(to, to.slice(0, 4) === today.slice(0, 4) ? 'short' : 'dated');
  return (
    <>
      <ChipGroup
        flow="fill"
        label={t('nutrition.trends.period')}
        options={FOOD_PERIODS.map(value => ({
          value,
          label: t(`nutrition.trends.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Stepper
        title={
          period === 'month'
            ? formatDay(from, 'month')
            : t('nutrition.trends.range', { from: formatDay(from), to: lastDay })
        }
        previousLabel={t('nutrition.trends.earlier')}
        nextLabel={t('nutrition.trends.later')}
        onPrevious={() => setAnchor(shiftDay(from, -1))}
        onNext={to < today ? goLater : undefined}
      />
      <WhenDaysLoaded from={from}>
        <IntakeChart from={from} to={to} today={today} days={days} />
        <Averages days={days.filter(({ date }) => date < today)} />
        <SectionHeading title={t('nutrition.trends.days')} />
        <BelowTheFold>
          <ListCard>
            {[...days].reverse().map(day => (
              <DayRow key={day.date} day={day} today={today} />
            ))}
          </ListCard>
        </BelowTheFold>
      </WhenDaysLoaded>
    </>
  );
}
