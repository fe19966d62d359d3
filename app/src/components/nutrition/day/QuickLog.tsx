import { type FoodEntry, foodKeyOf } from '@coachfit/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/navigate';
import { useSuggestedFoods } from '../../../store/nutrition/hooks';
import { layout, palette, radius, space } from '../../../theme';
import { describePortion, mealInText } from '../../../utils/formatNutrition';
import { Button, Icon, SectionHeading, Stack, Text, Touchable } from '../../ui';
import { useFoodLog, useMealOfTheHour } from '../useFoodLog';

const MOST_SHOWN = 8;
/** Those in view before the strip is scrolled, which are drawn first. */
const FIRST_SHOWN = 2;

/** The way to add food, and the usual foods for this time of day at one tap each. */
export function QuickLog({ date, entries }: { date: string; entries: readonly FoodEntry[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { log } = useFoodLog();
  const slot = { date, meal: useMealOfTheHour() };
  const suggestions = useSuggestedFoods(slot).slice(0, useDeferredValue(MOST_SHOWN, FIRST_SHOWN));
  const eaten = new Set(entries.filter(({ meal }) => meal === slot.meal).map(foodKeyOf));
  return (
    <Stack gap="sm">
      <Button
        icon="search"
        title={t('nutrition.add.title')}
        onPress={() => navigation.navigate('AddFood', slot)}
      />
      {suggestions.length > 0 && (
        <>
          <SectionHeading title={t('nutrition.day.again', { meal: mealInText(slot.meal) })} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            {suggestions.map(portion => {
              const amount = describePortion(portion);
              return (
                <Touchable
                  key={foodKeyOf(portion)}
                  label={t('nutrition.day.logPortion', { name: portion.name, amount })}
                  onPress={() => log([portion], slot)}
                  style={styles.tile}
                >
                  <Icon
                    name={eaten.has(foodKeyOf(portion)) ? 'check' : 'plus'}
                    tone="mint"
                    size={18}
                  />
                  <Stack gap="none" style={styles.texts}>
                    <Text variant="label" numberOfLines={1}>
                      {portion.name}
                    </Text>
                    <Text variant="caption" numberOfLines={1}>
                      {amount}
                    </Text>
                  </Stack>
                </Touchable>
              );
            })}
          </ScrollView>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -layout.gutter },
  tiles: { gap: space.sm, paddingHorizontal: layout.gutter },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 220,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  texts: { flexShrink: 1 },
});
