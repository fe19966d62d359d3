import { type FoodDay, type Nutrient, NUTRIENTS } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/navigate';
import { space } from '../../../theme';
import { formatNumber, formatRelativeDay } from '../../../utils/format';
import { formatTotal } from '../../../utils/formatNutrition';
import { Chip, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { dayLookOf } from './dayLooks';

interface DayRowProps {
  day: FoodDay;
  today: string;
}

function Cell({ day, today, nutrient }: DayRowProps & { nutrient: Nutrient }) {
  const { t } = useTranslation();
  const look = dayLookOf(day, nutrient, today);
  return (
    <Stack gap="none" style={nutrient === 'kcal' ? styles.wide : styles.narrow}>
      <Text variant="caption">{t(`nutrition.nutrients.${nutrient}`)}</Text>
      <Text variant="label" tone={look.tone}>
        {formatTotal(day, nutrient)}
        {day.target && <Text variant="caption">{` / ${formatNumber(day.target[nutrient])}`}</Text>}
      </Text>
    </Stack>
  );
}

/** One day's kcal and macros against the target then in force. It opens that day's meals. */
export function DayRow({ day, today }: DayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLogged = day.status !== 'not_logged';
  const look = dayLookOf(day, 'kcal', today);
  return (
    <Touchable
      testID="food-day"
      onPress={() => navigation.navigate('FoodDay', { date: day.date })}
      style={styles.row}
    >
      <Row>
        <Text grow variant="strong" tone={isLogged ? 'plain' : 'muted'}>
          {formatRelativeDay(day.date, today)}
        </Text>
        {isLogged ? (
          <Chip label={t(look.label)} tone={look.tone} />
        ) : (
          <Text variant="detail">{t('nutrition.status.not_logged')}</Text>
        )}
        <Icon name="chevronRight" size={16} tone="muted" />
      </Row>
      {isLogged && (
        <Row gap="xs" align="flex-start">
          {NUTRIENTS.map(nutrient => (
            <Cell key={nutrient} day={day} today={today} nutrient={nutrient} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
