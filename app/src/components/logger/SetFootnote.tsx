import { type Exercise, loadBar, type SetValues, type UnitSystem } from '@coachfit/core';
import { i18n } from '../../locales';
import { useUnitSystem } from '../../store/hooks';
import { formatNumber, quantityParts, unitLabel, withUnit } from '../../utils/format';
import { formatSetPace } from '../../utils/formatTraining';
import { Icon, Row, Text } from '../ui';

function describePlates(loadKg: number, system: UnitSystem): string | undefined {
  const loading = loadBar(loadKg, system);
  if (!loading) return undefined;
  const inUnit = (shown: number) => withUnit(formatNumber(shown, 2), unitLabel('mass', system));
  const bar = inUnit(loading.bar);
  const plates = loading.eachSide.map(plate => formatNumber(plate, 2)).join(' + ');
  const words = plates
    ? i18n.t('logger.plates.eachSide', { bar, plates })
    : i18n.t('logger.plates.barOnly', { bar });
  return formatNumber(loading.total, 2) === quantityParts(loadKg, 'mass', system).value
    ? words
    : i18n.t('logger.plates.nearest', { loading: words, total: inUnit(loading.total) });
}

/** What follows from a set's values: the plates for a barbell, or the pace of a distance. */
export function SetFootnote({ exercise, values }: { exercise: Exercise; values: SetValues }) {
  const system = useUnitSystem();
  const pace = formatSetPace(values, system);
  const words = exercise.usesBarbell
    ? describePlates(values.loadKg ?? 0, system)
    : pace && i18n.t('logger.input.pace', { pace });
  if (!words) return null;
  return (
    <Row>
      <Icon name={exercise.usesBarbell ? 'plate' : 'bolt'} size={14} tone="muted" />
      <Text variant="detail">{words}</Text>
    </Row>
  );
}
