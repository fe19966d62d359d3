import { isSettled, workingSets, type WorkoutEntry } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { palette, radius } from '../../theme';
import { Icon, Touchable } from '../ui';

const SIZE = 32;
const STROKE = 2;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;

interface TickCircleProps {
  entry: WorkoutEntry;
  name: string;
  onPress: () => void;
}

/** Its rim fills set by set, and it turns solid once the exercise is done. */
export function TickCircle({ entry, name, onPress }: TickCircleProps) {
  const { t } = useTranslation();
  const done = workingSets(entry.sets).length;
  const settled = isSettled(entry);
  const isTicked = settled && done > 0;
  const share = settled ? 0 : done / (entry.item.targetSets ?? Infinity);
  return (
    <Touchable
      role="checkbox"
      aria-checked={settled}
      label={t('logger.tick.label', { name })}
      onPress={onPress}
      style={styles.centred}
    >
      <View style={[styles.centred, styles.circle, isTicked && styles.ticked]}>
        {!isTicked && (
          <Svg width={SIZE} height={SIZE} style={styles.rim}>
            <Circle {...RING} stroke={palette.outline} strokeWidth={1} />
            <Circle {...RING} stroke={palette.mint} strokeDasharray={[AROUND * share, AROUND]} />
          </Svg>
        )}
        {settled && (
          <Icon
            name={isTicked ? 'check' : 'skip'}
            size={16}
            tone={isTicked ? 'onBright' : 'muted'}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: SIZE, height: SIZE, borderRadius: radius.pill },
  ticked: { backgroundColor: palette.mint },
  rim: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
