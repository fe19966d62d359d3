import { compareText, foodKeyOf, type FoodPortion } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../store/hooks';
import { type MealSlot, useSuggestedFoods } from '../../../store/nutrition/hooks';
import { describePortion, formatFoodAmount, nameFoods } from '../../../utils/formatNutrition';
import { IconButton, ListCard, ListRow, SectionHeading } from '../../ui';
import { FoodRow } from '../FoodRow';
import { SavedMealRow } from '../SavedMealRow';
import type { Plate } from './usePlate';

const MOST_RECENT = 15;
const WAYS = [
  { way: 'waySearch', icon: 'search' },
  { way: 'wayPhrase', icon: 'meal' },
  { way: 'wayQuick', icon: 'bolt' },
] as const;

export type LogAtOnce = (portions: readonly FoodPortion[], what: string) => void;

interface SuggestionsProps {
  plate: Plate;
  slot: MealSlot;
  /** Gives each row a button that logs it as it is. The row itself puts it on the plate. */
  onLog?: LogAtOnce;
}

/** What is offered before anything is typed. */
export function Suggestions({ plate, slot, onLog }: SuggestionsProps) {
  const { t } = useTranslation();
  const recent = useSuggestedFoods(slot).slice(0, MOST_RECENT);
  const savedMeals = [...useRecords('savedMeal')].sort((a, b) => compareText(a.name, b.name));
  const logButton = (portions: readonly FoodPortion[], name: string, amount: string) =>
    onLog && (
      <IconButton
        icon="plus"
        variant="tinted"
        label={t('nutrition.day.logPortion', { name, amount })}
        onPress={() => onLog(portions, name)}
      />
    );
  const mealList = (title: string, meals: typeof savedMeals) =>
    meals.length > 0 && (
      <>
        <SectionHeading title={title} />
        <ListCard>
          {meals.map(meal => (
            <SavedMealRow
              key={meal.id}
              meal={meal}
              onPress={() => plate.addPortions(meal.items)}
              control={logButton(meal.items, meal.name, nameFoods(meal.items))}
            />
          ))}
        </ListCard>
      </>
    );
  const suits = ({ meal }: (typeof savedMeals)[number]) => meal === null || meal === slot.meal;

  return (
    <>
      {mealList(t('nutrition.library.meals'), savedMeals.filter(suits))}
      {recent.length > 0 && (
        <>
          <SectionHeading title={t('nutrition.add.recent')} />
          <ListCard>
            {recent.map(portion => (
              <FoodRow
                key={foodKeyOf(portion)}
                name={portion.name}
                detail={formatFoodAmount(portion)}
                nutrients={portion}
                onPress={() => plate.addPortions([portion])}
                control={logButton([portion], portion.name, describePortion(portion))}
              />
            ))}
          </ListCard>
        </>
      )}
      {mealList(
        t('nutrition.library.otherMeals'),
        savedMeals.filter(meal => !suits(meal)),
      )}
      {plate.items.length === 0 && (
        <>
          <SectionHeading title={t('nutrition.add.waysTitle')} />
          <ListCard>
            {WAYS.map(({ way, icon }) => (
              <ListRow
                key={way}
                icon={icon}
                tone="slate"
                title={t(`nutrition.add.${way}`)}
                detail={t(`nutrition.add.${way}Help`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
