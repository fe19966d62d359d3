import { type Macro, MACROS } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { nutrientColors } from '../../theme';
import { formatNumber } from '../../utils/format';
import { formatNutrient } from '../../utils/formatNutrition';
import { Chip, Row, Text } from '../ui';

/** The known macros as small coloured figures, or as pills with their names. */
export function MacroLine({ of, pills }: { of: Record<Macro, number | null>; pills?: boolean }) {
  const { t } = useTranslation();
  const known = MACROS.flatMap(macro => {
    const grams = of[macro];
    if (grams === null) return [];
    const name = `${t(`nutrition.nutrients.${macro}`)} ${formatNutrient(grams, macro)}`;
    return { macro, name, short: `${t(`nutrition.initials.${macro}`)} ${formatNumber(grams)}` };
  });
  if (known.length === 0) return <Text variant="detail">{t('nutrition.macrosUnknown')}</Text>;
  return (
    <Row wrap gap={pills ? 'xs' : 'sm'}>
      {known.map(({ macro, name, short }) =>
        pills ? (
          <Chip key={macro} label={name} color={nutrientColors[macro]} />
        ) : (
          <Text
            key={macro}
            variant="caption"
            color={nutrientColors[macro]}
            accessibilityLabel={name}
          >
            {short}
          </Text>
        ),
      )}
    </Row>
  );
}
