import { KCAL_PER_GRAM, kcalOfMacros, MACROS, parseNumber, perNutrient } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nutrientColors, radius } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { formatNutrient } from '../../../utils/formatNutrition';
import { Card, Row, Text } from '../../ui';
import type { NutrientTexts } from '../forms/NutrientFields';

/** Whole grams cannot hit a kcal figure exactly. */
const CLOSE_ENOUGH_KCAL = 25;

/** What the typed macros add up to, beside the typed kcal. */
export function MacroSum({ typed }: { typed: NutrientTexts }) {
  const { t } = useTranslation();
  const values = perNutrient(nutrient => Math.max(0, parseNumber(typed[nutrient]) ?? 0));
  const sum = kcalOfMacros(values);
  if (sum === 0) return null;
  const gap = sum - values.kcal;
  const matches = Math.abs(gap) <= CLOSE_ENOUGH_KCAL;
  const shares = MACROS.map(macro => ({
    macro,
    share: (values[macro] * KCAL_PER_GRAM[macro]) / sum,
  }));
  return (
    <Card padding="md">
      <Text variant="strong">
        {t('nutrition.targets.macrosAddUp', { kcal: formatNutrient(sum) })}
      </Text>
      <View style={styles.bar}>
        {shares.map(({ macro, share }) => (
          <View key={macro} style={{ flex: share, backgroundColor: nutrientColors[macro] }} />
        ))}
      </View>
      <Row wrap gap="md">
        {shares.map(({ macro, share }) => (
          <Text key={macro} variant="label" color={nutrientColors[macro]}>
            {t('nutrition.targets.share', {
              nutrient: t(`nutrition.nutrients.${macro}`),
              percent: formatNumber(share * 100),
            })}
          </Text>
        ))}
      </Row>
      {values.kcal > 0 && (
        <Text variant="detail" tone={matches ? 'muted' : 'amber'}>
          {t(`nutrition.targets.${matches ? 'matches' : gap > 0 ? 'above' : 'below'}`, {
            kcal: formatNutrient(Math.abs(gap)),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
