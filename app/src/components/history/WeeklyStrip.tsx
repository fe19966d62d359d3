import { shiftDay } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { openTab } from '../../navigation/navigate';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectWeekTotals } from '../../store/training/overview';
import { formatNumber, quantityParts } from '../../utils/format';
import { useToday } from '../../utils/useClock';
import { Card, Icon, Row, Stat, Text } from '../ui';

/** This week's workouts, bests and volume, on Today. */
export function WeeklyStrip() {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const today = useToday();
  const week = useAppSelector(state => selectWeekTotals(state, today), shallowEqual);
  const lastWeek = useAppSelector(
    state => selectWeekTotals(state, shiftDay(today, -7)),
    shallowEqual,
  );
  const mass = (kg: number) => quantityParts(kg, 'mass', system, { decimals: 0 });

  // A week that has only just begun is never drawn as a fall.
  function comparison(figure: keyof typeof week, value = formatNumber(lastWeek[figure])) {
    if (lastWeek.workouts === 0) return undefined;
    return t(week[figure] > lastWeek[figure] ? 'history.week.ahead' : 'history.week.last', {
      value,
    });
  }

  return (
    <Card wash="gold" gap="md" onPress={() => openTab('TrainTab', { pane: 'history' })}>
      <Row>
        <Text variant="eyebrow" tone="gold" grow>
          {t('history.week.title')}
        </Text>
        <Icon name="chevronRight" size={14} />
      </Row>
      <Row align="flex-start" justify="space-between" gap="md" wrap>
        <Stat
          label={t('history.figures.workouts')}
          value={formatNumber(week.workouts)}
          detail={comparison('workouts')}
        />
        <Stat
          label={t('history.figures.bests')}
          tone={week.bests > 0 ? 'gold' : 'plain'}
          value={formatNumber(week.bests)}
          detail={comparison('bests')}
        />
        <Stat
          label={t('history.figures.volume')}
          {...mass(week.volumeKg)}
          detail={comparison('volumeKg', mass(lastWeek.volumeKg).value)}
        />
      </Row>
    </Card>
  );
}
