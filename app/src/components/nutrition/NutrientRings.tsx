import { type FoodDay, type Macro, MACROS, type Nutrient, roundTo } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { i18n } from '../../locales';
import { useIsCoach } from '../../store/hooks';
import { nutrientColors, palette, radius, space, tint } from '../../theme';
import { formatNumber, withUnit } from '../../utils/format';
import { formatTotal, formatNutrient, nutrientUnit } from '../../utils/formatNutrition';
import { Ring, Row, Stack, Stat, Text } from '../ui';

interface RingsProps {
  day: FoodDay;
  /** A day that is over has nothing "left" when nothing was logged. */
  isPast?: boolean;
}

function readRing({ day, isPast }: RingsProps, nutrient: Nutrient) {
  const total = day.totals[nutrient];
  const target = day.target?.[nutrient];
  const isBlank = Boolean(isPast) && day.status === 'not_logged';
  const left = day.remaining && !isBlank ? roundTo(day.remaining[nutrient], 0) : null;
  const isOver = left !== null && left < 0;
  const leftKey = day.incomplete.includes(nutrient) ? 'upToLeft' : 'amountLeft';
  const eaten = isBlank
    ? i18n.t('nutrition.status.not_logged')
    : withUnit(formatTotal(day, nutrient), nutrientUnit(nutrient));
  const valueText =
    left === null
      ? eaten
      : i18n.t(`nutrition.rings.${isOver ? 'amountOver' : leftKey}`, {
          amount: formatNutrient(Math.abs(left), nutrient),
        });
  const meter = {
    percent: target === undefined ? 0 : (total / target) * 100,
    label: i18n.t(`nutrition.nutrients.${nutrient}`),
    valueText,
  };
  return { meter, left, isOver, isBlank };
}

function MacroRing({ macro, ...props }: RingsProps & { macro: Macro }) {
  const { t } = useTranslation();
  const { day } = props;
  const { meter, left, isOver, isBlank } = readRing(props, macro);
  const color = nutrientColors[macro];
  return (
    <Stack
      grow
      gap="xs"
      align="center"
      style={[styles.tile, { backgroundColor: tint(color, 0.06) }]}
    >
      <Ring {...meter} size={66} color={isOver ? palette.amber : color}>
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {isBlank ? '–' : formatTotal(day, macro)}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.tight}>
          {day.target
            ? t('nutrition.rings.ofTarget', { target: formatNumber(day.target[macro]) })
            : nutrientUnit(macro)}
        </Text>
      </Ring>
      <Stack aria-hidden gap="none">
        <Text variant="label" align="center" color={color}>
          {meter.label}
        </Text>
        {left !== null && (
          <Text variant="detail" align="center" tone={isOver ? 'amber' : 'soft'}>
            {meter.valueText}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

/** A day's kcal and macros against its target. What is over is amber, and said in words. */
export function NutrientRings(props: RingsProps) {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const { day } = props;
  const { meter, left, isOver, isBlank } = readRing(props, 'kcal');
  const kcal = nutrientUnit('kcal');
  return (
    <Stack>
      <Row gap="xxl" justify="center">
        <Ring {...meter} size={116} thickness={10} color={isOver ? palette.amber : palette.mint}>
          {isBlank ? (
            <Text variant="label" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
              {meter.valueText}
            </Text>
          ) : (
            <Text
              variant="figure"
              align="center"
              tone={isOver ? 'amber' : 'plain'}
              style={styles.twoLines}
            >
              {`${formatNumber(Math.abs(left ?? day.totals.kcal))}\n`}
              <Text variant="label" tone={isOver ? 'amber' : 'muted'} maxFontSizeMultiplier={1.4}>
                {left === null ? kcal : t(isOver ? 'nutrition.rings.over' : 'nutrition.rings.left')}
              </Text>
            </Text>
          )}
        </Ring>
        <Stack style={styles.figures}>
          <Stat
            testID="kcal-eaten"
            label={t('nutrition.rings.eaten')}
            value={isBlank ? '–' : formatNumber(day.totals.kcal)}
            unit={isBlank ? undefined : kcal}
          />
          <Stat
            testID="kcal-target"
            size="small"
            tone="soft"
            label={t('nutrition.rings.target')}
            value={day.target ? formatNumber(day.target.kcal) : t('nutrition.rings.noTarget')}
            unit={day.target ? kcal : undefined}
          />
        </Stack>
      </Row>
      <Row align="stretch">
        {MACROS.map(macro => (
          <MacroRing key={macro} macro={macro} {...props} />
        ))}
      </Row>
      {day.incomplete.length > 0 && <Text variant="detail">{t('nutrition.rings.incomplete')}</Text>}
      {!day.target && (
        <Text variant="detail">
          {t(isCoach ? 'nutrition.rings.noTargetHelpCoach' : 'nutrition.rings.noTargetHelp')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1, minWidth: 116 },
  tile: { paddingVertical: space.sm, paddingHorizontal: space.xs, borderRadius: radius.button },
  twoLines: { lineHeight: 24, paddingTop: space.xs },
  tight: { marginTop: -3 },
});
