import { type Food, portionToLog } from '@coachfit/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../store/hooks';
import { formatFoodAmount } from '../../../utils/formatNutrition';
import { EmptyState, ListCard } from '../../ui';
import { FoodRow } from '../FoodRow';
import { SavedMealRow } from '../SavedMealRow';
import type { Plate } from './usePlate';

/** As many as fit above a keyboard. The rest follow once typing pauses. */
const FIRST_DRAWN = 7;

export function SearchResults({ foods, plate }: { foods: readonly Food[]; plate: Plate }) {
  const { t } = useTranslation();
  const shown = useDeferredValue(foods, []) === foods ? foods : foods.slice(0, FIRST_DRAWN);
  const typed = plate.text.trim().toLowerCase();
  const meals = useRecords('savedMeal').filter(
    ({ name }) => !plate.replacing && ` ${name.toLowerCase()}`.includes(` ${typed}`),
  );
  if (foods.length === 0 && meals.length === 0) {
    return (
      <EmptyState
        compact
        icon="search"
        title={t('nutrition.add.noMatch')}
        message={t('nutrition.add.noMatchHelp')}
      />
    );
  }
  // The best food stays on top, so that a saved "Chicken and rice" does not displace "rice".
  const rows = shown.map(food => (
    <FoodRow
      key={food.id ?? food.name}
      testID="food-result"
      name={food.name}
      detail={formatFoodAmount(food.usual)}
      nutrients={portionToLog(food, food.usual.amount, food.usual.unit)}
      onPress={() => plate.pick(food)}
    />
  ));
  return (
    <ListCard>
      {rows[0]}
      {meals.map(meal => (
        <SavedMealRow key={meal.id} meal={meal} onPress={() => plate.addPortions(meal.items)} />
      ))}
      {rows.slice(1)}
    </ListCard>
  );
}
