import { type FoodEntry, type FoodPortion, mealAtHour, type RecordWrite } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import type { MealSlot } from '../../store/nutrition/hooks';
import { mealInText, nameFoods } from '../../utils/formatNutrition';
import { newId } from '../../utils/ids';
import { useClock } from '../../utils/useClock';
import { useSave } from '../sync';

const readMeal = () => mealAtHour(new Date().getHours());

export const useMealOfTheHour = () => useClock(readMeal, 60_000);

const newEntry = (food: FoodPortion & MealSlot): RecordWrite => ({
  type: 'foodEntry',
  id: newId(),
  data: { ...food, loggedAt: new Date().toISOString() },
});

/** Changes to the food log. Each says what it did, offers Undo, and resolves to false on failure. */
export function useFoodLog() {
  const { t } = useTranslation();
  const save = useSave();
  return {
    log(portions: readonly FoodPortion[], { date, meal }: MealSlot, what = nameFoods(portions)) {
      haptics.light();
      return save(
        portions.map(portion => newEntry({ ...portion, date, meal })),
        { undoMessage: t('nutrition.done.logged', { what, meal: mealInText(meal) }) },
      );
    },
    copy: (entries: readonly FoodEntry[], date: string) =>
      save(
        entries.map(entry => newEntry({ ...entry, date })),
        { undoMessage: t('nutrition.done.copied', { what: nameFoods(entries) }) },
      ),
    remove: (
      type: 'foodEntry' | 'customFood' | 'savedMeal',
      records: readonly { id: string; name: string }[],
    ) =>
      save(
        records.map(({ id }) => ({ type, id, data: null })),
        { undoMessage: t('nutrition.done.deleted', { what: nameFoods(records) }) },
      ),
  };
}
