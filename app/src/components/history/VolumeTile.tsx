import { shiftDay, sumBy } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { openTab } from '../../navigation/navigate';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectWeeklyVolumes } from '../../store/training/overview';
import { formatSigned, quantityParts } from '../../utils/format';
import { useToday } from '../../utils/useClock';
import { Sparkline } from '../chart';
import { Card, Stat } from '../ui';

const WEEKS = 4;

/** A half-width tile on Today: the last four weeks' volume against the four before. */
export function VolumeTile() {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const today = useToday();
  const volumes = useAppSelector(
    state => selectWeeklyVolumes(state, today, 2 * WEEKS),
    shallowEqual,
  );
  const points = useMemo(
    () => volumes.map((value, at) => ({ date: shiftDay(today, 7 * at), value })),
    [volumes, today],
  );
  const earlierKg = sumBy(volumes.slice(0, WEEKS), Number);
  const recentKg = sumBy(volumes.slice(WEEKS), Number);
  // Someone who began part-way through the earlier weeks has nothing fair to compare with.
  const canCompare = Boolean(volumes[0]) && recentKg > 0;

  const figure = canCompare
    ? {
        value: formatSigned((100 * (recentKg - earlierKg)) / earlierKg),
        unit: '%',
        detail: t('history.volume.change'),
      }
    : {
        ...quantityParts(recentKg, 'mass', system, { decimals: 0 }),
        detail: t(recentKg > 0 ? 'history.volume.total' : 'history.volume.none'),
      };

  return (
    <Card
      style={styles.tile}
      grow
      wash="slate"
      padding="md"
      onPress={() => openTab('TrainTab', { pane: 'bests' })}
    >
      <Stat label={t('history.volume.title')} {...figure} />
      {recentKg > 0 && <Sparkline points={points} />}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { justifyContent: 'space-between' } });
