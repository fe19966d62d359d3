import type { CustomFood } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodRow } from '../../components/nutrition/FoodRow';
import { CustomFoodSheet } from '../../components/nutrition/forms/CustomFoodSheet';
import { SavedMealRow } from '../../components/nutrition/SavedMealRow';
import { Pane } from '../../components/Pane';
import { UnsentMark, WhenLoaded } from '../../components/sync';
import { Card, EmptyState, ListCard, SectionHeading } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useRecords } from '../../store/hooks';

const byName = <Item extends { name: string }>(items: readonly Item[]) =>
  [...items].sort((a, b) => a.name.localeCompare(b.name));

export function MyFoodsPane() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meals = byName(useRecords('savedMeal'));
  const foods = byName(useRecords('customFood'));
  const [editing, setEditing] = useState<{ food?: CustomFood } | null>(null);
  const empty = (icon: 'meal' | 'bookmark', what: 'noMeals' | 'noFoods') => (
    <Card variant="dashed">
      <EmptyState
        compact
        icon={icon}
        title={t(`nutrition.library.${what}`)}
        message={t(`nutrition.library.${what}Help`)}
      />
    </Card>
  );
  return (
    <Pane>
      <WhenLoaded recentOnly>
        <SectionHeading
          title={t('nutrition.library.meals')}
          action={{
            label: t('nutrition.library.newMeal'),
            onPress: () => navigation.navigate('SavedMeal', {}),
          }}
        />
        {meals.length === 0 ? (
          empty('meal', 'noMeals')
        ) : (
          <ListCard>
            {meals.map(meal => (
              <SavedMealRow
                key={meal.id}
                meal={meal}
                onPress={() => navigation.navigate('SavedMeal', meal)}
              />
            ))}
          </ListCard>
        )}

        <SectionHeading
          title={t('nutrition.library.foods')}
          action={{ label: t('nutrition.library.newFood'), onPress: () => setEditing({}) }}
        />
        {foods.length === 0 ? (
          empty('bookmark', 'noFoods')
        ) : (
          <ListCard>
            {foods.map(food => (
              <FoodRow
                key={food.id}
                name={food.name}
                detail={t(`nutrition.library.${food.basis}`)}
                nutrients={food}
                mark={<UnsentMark type="customFood" id={food.id} />}
                onPress={() => setEditing({ food })}
              />
            ))}
          </ListCard>
        )}
      </WhenLoaded>
      {editing && <CustomFoodSheet food={editing.food} onClose={() => setEditing(null)} />}
    </Pane>
  );
}
