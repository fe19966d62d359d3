import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, space, tint } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChoiceValue = string | number | boolean | null;

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Said instead of a short label: "3 months" for "3M". */
  spoken?: string;
}

export interface ChoicesProps<Value extends ChoiceValue> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value extends ChoiceValue> extends ChoicesProps<Value> {
  /** `fill` shares one line equally, as period pills do; `scroll` keeps a long set on one line. */
  flow?: 'wrap' | 'fill' | 'scroll';
}

/** Pills of which one is chosen. */
export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  flow = 'wrap',
}: ChipGroupProps<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.pills, styles[flow]]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[styles.target, flow === 'fill' && styles.share]}
          >
            <View
              style={[styles.pill, flow === 'fill' && styles.narrow, chosen && styles.chosenPill]}
            >
              <Text variant="label" align="center" tone={chosen ? 'onBright' : 'soft'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (flow !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

/** Two to four views or values in a trough. */
export function Segmented<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.trough}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.spoken}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, chosen && styles.chosenThumb]}>
              <Text variant="label" align="center" tone={chosen ? 'plain' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', columnGap: space.xs + 2 },
  // The gaps move inside the targets, so that six still fit a small phone.
  fill: { columnGap: 0, marginHorizontal: -2 },
  scroll: { flexWrap: 'nowrap' },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  share: { flexGrow: 1, flexShrink: 1 },
  pill: {
    paddingVertical: space.sm + 1,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
    backgroundColor: tint(palette.ink, 0.07),
  },
  narrow: { paddingHorizontal: space.xs, marginHorizontal: 2 },
  chosenPill: { backgroundColor: palette.mint },
  trough: {
    flexDirection: 'row',
    // With large text, a second line is better than words broken in two.
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: tint(palette.ink, 0.05),
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenThumb: { backgroundColor: palette.track, borderColor: palette.rule },
});
