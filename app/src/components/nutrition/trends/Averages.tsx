import { type FoodDay, type Nutrient, nutrientOverDays, NUTRIENTS } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { nutrientColors } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { formatNutrient, nutrientUnit } from '../../../utils/formatNutrition';
import { Card, ProgressBar, Row, SectionHeading, Stat, Text } from '../../ui';

const PAIRS = [NUTRIENTS.slice(0, 2), NUTRIENTS.slice(2)];

function AverageTile({ days, nutrient }: { days: readonly FoodDay[]; nutrient: Nutrient }) {
  const { t } = useTranslation();
  const { average, averageTarget, daysOnTarget, daysJudged } = nutrientOverDays(days, nutrient);
  const label = t(`nutrition.nutrients.${nutrient}`);
  const onTarget = t('nutrition.trends.onTarget', { on: daysOnTarget, count: daysJudged });
  return (
    <Card grow padding="md" testID={`average-${nutrient}`}>
      <Stat
        label={label}
        value={average === null ? t('nutrition.trends.notKnown') : formatNumber(average)}
        unit={average === null ? undefined : nutrientUnit(nutrient)}
        detail={
          averageTarget === null
            ? undefined
            : t('nutrition.trends.target', { amount: formatNutrient(averageTarget, nutrient) })
        }
      />
      {daysJudged > 0 && (
        <>
          <ProgressBar
            height={4}
            label={label}
            valueText={onTarget}
            color={nutrientColors[nutrient]}
            percent={(daysOnTarget / daysJudged) * 100}
          />
          <Text variant="detail" tone="soft">
            {onTarget}
          </Text>
        </>
      )}
    </Card>
  );
}

export function Averages({ days }: { days: readonly FoodDay[] }) {
  const { t } = useTranslation();
  const count = days.filter(({ status }) => status === 'logged').length;
  if (count === 0) return null;
  return (
    <>
      <SectionHeading
        title={t('nutrition.trends.averages')}
        detail={t('nutrition.trends.loggedDays', { count })}
      />
      {PAIRS.map(pair => (
        <Row key={pair[0]} gap="md" align="stretch">
          {pair.map(nutrient => (
            <AverageTile key={nutrient} days={days} nutrient={nutrient} />
          ))}
        </Row>
      ))}
      <Text variant="detail">{t('nutrition.trends.rule')}</Text>
    </>
  );
}
