import { MACROS, type StatedNutrients, totalNutrients, unknownMacros } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { nutrientColors } from '../../theme';
import { withUnit } from '../../utils/format';
import { formatTotal, nutrientUnit } from '../../utils/formatNutrition';
import { Chip, Row, Text } from '../ui';

/** What is known of some foods' macros: small coloured figures, or pills with their names. */
export function MacroLine({
  of: foods,
  pills,
}: {
  of: readonly StatedNutrients[];
  pills?: boolean;
}) {
  const { t } = useTranslation();
  const known = MACROS.filter(macro => foods.some(food => food[macro] !== null));
  if (known.length === 0) return <Text variant="detail">{t('nutrition.macrosUnknown')}</Text>;
  const sum = { totals: totalNutrients(foods), incomplete: unknownMacros(foods) };
  return (
    <Row wrap gap={pills ? 'xs' : 'sm'}>
      {known.map(macro => {
        const grams = formatTotal(sum, macro);
        const name = `${t(`nutrition.nutrients.${macro}`)} ${withUnit(grams, nutrientUnit(macro))}`;
        const color = nutrientColors[macro];
        return pills ? (
          <Chip key={macro} label={name} color={color} />
        ) : (
          <Text key={macro} variant="caption" color={color} accessibilityLabel={name}>
            {`${t(`nutrition.initials.${macro}`)} ${grams}`}
          </Text>
        );
      })}
    </Row>
  );
}
