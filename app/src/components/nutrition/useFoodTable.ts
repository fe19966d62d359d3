import { type Food, foodBehindPortion, foodFromCustom, type FoodPortion } from '@coachfit/core';
import { useCallback, useEffect, useState } from 'react';
import { type FoodTable, loadFoodTable } from '../../services/foodTable';
import { useAppSelector, useRecords } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/connectionSlice';

/** Loads the food table, and tries again when the signal returns. */
export function useFoodTable() {
  const [table, setTable] = useState<FoodTable | null>(null);
  const [failed, setFailed] = useState(false);
  const isOffline = useAppSelector(selectIsOffline);
  const load = useCallback(() => {
    setFailed(false);
    loadFoodTable().then(setTable, () => setFailed(true));
  }, []);
  useEffect(load, [load, isOffline]);
  return { table, failed, retry: load };
}

/** Finds the food from which a logged or saved portion is rescaled. */
export function useFoodBehind(table: FoodTable | null): (portion: FoodPortion) => Food {
  const customFoods = useRecords('customFood');
  return portion => {
    const custom = customFoods.find(({ id }) => id === portion.foodId);
    const fromTable = portion.foodId === null ? null : table?.tableFood(portion.foodId);
    return foodBehindPortion(portion, custom ? foodFromCustom(custom) : (fromTable ?? null));
  };
}
