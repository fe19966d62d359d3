import { MEALS, shiftDay } from '@coachfit/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { CompleteDayCard } from '../../components/nutrition/day/CompleteDayCard';
import { DayStepper } from '../../components/nutrition/day/DayStepper';
import { MealCard } from '../../components/nutrition/day/MealCard';
import { QuickLog } from '../../components/nutrition/day/QuickLog';
import { NutrientRings } from '../../components/nutrition/NutrientRings';
import { PrescribedTargets } from '../../components/nutrition/targets/PrescribedTargets';
import { TargetNews } from '../../components/nutrition/targets/TargetNews';
import { useFoodLog } from '../../components/nutrition/useFoodLog';
import { WhenDaysLoaded } from '../../components/nutrition/WhenDaysLoaded';
import { Pane } from '../../components/Pane';
import { Button, Card } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useIsCoach } from '../../store/hooks';
import { useDayEntries, useFoodDay, usePatientToday } from '../../store/nutrition/hooks';

/** One day's rings and meals. The day is the route's `date`; without one it follows today. */
export function DayPane() {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'FoodDay'>['navigation']>();
  const params: { date?: string } | undefined = useRoute().params;
  const canEdit = !useIsCoach();
  const today = usePatientToday();
  const date = params?.date ?? today;
  const day = useFoodDay(date);
  const entries = useDayEntries(date);
  const earlier = useDayEntries(shiftDay(date, -1));
  const { copy } = useFoodLog();
  const [firstMeal, ...laterMeals] = MEALS.map(meal => (
    <MealCard
      key={meal}
      date={date}
      meal={meal}
      today={today}
      entries={entries.filter(entry => entry.meal === meal)}
      earlier={earlier.filter(entry => entry.meal === meal)}
    />
  ));

  return (
    <Pane>
      <DayStepper
        date={date}
        today={today}
        onChange={next => navigation.setParams({ date: next === today ? undefined : next })}
      />
      <WhenDaysLoaded from={date}>
        <Card label={t('nutrition.day.totals')}>
          <NutrientRings day={day} isPast={date < today} />
        </Card>
        {canEdit && <QuickLog date={date} entries={entries} />}
        {canEdit && date === today && <TargetNews today={today} />}
        {firstMeal}
        <BelowTheFold>
          {laterMeals}
          {canEdit && earlier.length > 0 && (
            <Button
              variant="neutral"
              icon="copy"
              title={t(
                date === today ? 'nutrition.day.copyYesterday' : 'nutrition.day.copyDayBefore',
              )}
              onPress={() => copy(earlier, date)}
            />
          )}
          <CompleteDayCard day={day} today={today} />
          <PrescribedTargets date={date} today={today} />
        </BelowTheFold>
      </WhenDaysLoaded>
    </Pane>
  );
}
