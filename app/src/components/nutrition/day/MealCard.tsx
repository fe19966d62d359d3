import { type FoodEntry, QUICK_ADD_ID, totalNutrients } from '@coachfit/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/navigate';
import { useIsCoach } from '../../../store/hooks';
import type { MealSlot } from '../../../store/nutrition/hooks';
import { space } from '../../../theme';
import { formatFoodAmount, formatNutrient, mealInText } from '../../../utils/formatNutrition';
import { UnsentMark } from '../../sync';
import { Button, Card, Divider, IconButton, MenuSheet, Row, Stack, Text } from '../../ui';
import { FoodRow } from '../FoodRow';
import { EditEntrySheet } from '../forms/EntrySheets';
import { MacroLine } from '../MacroLine';
import { useFoodLog } from '../useFoodLog';

interface MealCardProps extends MealSlot {
  today: string;
  entries: readonly FoodEntry[];
  /** The same meal on the day before. */
  earlier: readonly FoodEntry[];
}

export function MealCard({ date, meal, today, entries, earlier }: MealCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = !useIsCoach();
  const { copy, remove } = useFoodLog();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [editing, setEditing] = useState<FoodEntry | null>(null);

  const title = t(`nutrition.meals.${meal}`);
  const named = { meal: mealInText(meal) };
  const subtotal = entries.length > 0 && totalNutrients(entries);
  const copyEarlier = earlier.length > 0 && {
    label: t(`nutrition.day.${date === today ? 'copyYesterdayMeal' : 'copyDayBeforeMeal'}`, named),
    onPress: () => copy(earlier, date),
  };
  const copyButton = copyEarlier && (
    <Button
      compact
      variant="quiet"
      icon="repeat"
      title={copyEarlier.label}
      onPress={copyEarlier.onPress}
    />
  );

  return (
    <Card label={title} padding="none" gap="none" style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Row wrap style={styles.subtotal}>
            <Text variant="detail" tone={subtotal ? 'soft' : 'muted'}>
              {subtotal ? formatNutrient(subtotal.kcal) : t('nutrition.day.nothingYet')}
            </Text>
            {entries.length > 1 && <MacroLine of={entries} />}
          </Row>
        </Stack>
        {canEdit && subtotal && (
          <IconButton
            icon="more"
            label={t('nutrition.day.mealMenu', named)}
            onPress={() => setMenuOpen(true)}
          />
        )}
        {canEdit && (
          <IconButton
            icon="plus"
            variant="tinted"
            label={t('nutrition.day.addTo', named)}
            onPress={() => navigation.navigate('AddFood', { date, meal })}
          />
        )}
      </Row>

      {entries.map(entry => (
        <Fragment key={entry.id}>
          <Divider />
          <FoodRow
            testID="food-entry"
            name={entry.name}
            detail={entry.foodId === QUICK_ADD_ID ? undefined : formatFoodAmount(entry)}
            nutrients={entry}
            mark={<UnsentMark type="foodEntry" id={entry.id} />}
            onPress={canEdit ? () => setEditing(entry) : undefined}
          />
        </Fragment>
      ))}
      {canEdit && !subtotal && copyButton && (
        <>
          <Divider />
          <Row style={styles.copy}>{copyButton}</Row>
        </>
      )}

      <MenuSheet
        visible={isMenuOpen}
        title={title}
        onClose={() => setMenuOpen(false)}
        actions={[
          copyEarlier && { ...copyEarlier, icon: 'repeat' },
          date !== today && {
            icon: 'copy',
            label: t('nutrition.day.copyToToday'),
            onPress: () => copy(entries, today),
          },
          {
            icon: 'bookmark',
            label: t('nutrition.day.saveAsMeal'),
            onPress: () => navigation.navigate('SavedMeal', { meal, items: entries }),
          },
          {
            icon: 'trash',
            destructive: true,
            label: t('nutrition.day.clearMeal'),
            onPress: () => remove('foodEntry', entries),
          },
        ]}
      />
      {editing && (
        <EditEntrySheet entry={editing} onClose={() => setEditing(null)}>
          {copyButton}
        </EditEntrySheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
  header: { paddingVertical: space.md - 2, marginRight: -space.xs },
  subtotal: { rowGap: 0 },
  copy: { marginLeft: -space.sm },
});
