import type { SavedMeal } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentMark } from '../sync';
import { FoodRow } from './FoodRow';

interface SavedMealRowProps {
  meal: SavedMeal;
  control?: ReactNode;
  onPress?: () => void;
}

export function SavedMealRow({ meal, ...row }: SavedMealRowProps) {
  const { t } = useTranslation();
  return (
    <FoodRow
      name={meal.name}
      detail={t('nutrition.foodCount', { count: meal.items.length })}
      nutrients={meal.items}
      mark={<UnsentMark type="savedMeal" id={meal.id} />}
      {...row}
    />
  );
}
