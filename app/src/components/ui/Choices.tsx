import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { layout, palette, radius, space, tint, type Tone } from '../../theme';
import { useIsCramped } from '../useIsCramped';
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

interface RadiosProps<Value extends ChoiceValue> extends ChoicesProps<Value> {
  style: StyleProp<ViewStyle>;
  targetStyle: StyleProp<ViewStyle>;
  lookOf: (chosen: boolean) => { surface: StyleProp<ViewStyle>; tone: Tone };
}

function Radios<Value extends ChoiceValue>(props: RadiosProps<Value>) {
  const { label, options, value, onChange, style, targetStyle, lookOf } = props;
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => {
        const chosen = option.value === value;
        const { surface, tone } = lookOf(chosen);
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.spoken}
            onPress={() => onChange(option.value)}
            style={targetStyle}
          >
            <View style={surface}>
              <Text variant="label" align="center" tone={tone}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Pills of which one is chosen. */
export function ChipGroup<Value extends ChoiceValue>({
  flow: wanted = 'wrap',
  ...choices
}: ChipGroupProps<Value>) {
  // One line cannot hold large text, and a mouse cannot swipe a row sideways.
  const mustWrap = {
    wrap: true,
    fill: useIsCramped(),
    scroll: useWindowDimensions().width >= layout.column,
  };
  const flow = mustWrap[wanted] ? 'wrap' : wanted;
  const group = (
    <Radios
      {...choices}
      style={[styles.pills, styles[flow]]}
      targetStyle={[styles.target, flow === 'fill' && styles.share]}
      lookOf={chosen => ({
        surface: [styles.pill, flow === 'fill' && styles.narrow, chosen && styles.chosenPill],
        tone: chosen ? 'onBright' : 'soft',
      })}
    />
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
export function Segmented<Value extends ChoiceValue>(choices: ChoicesProps<Value>) {
  return (
    <Radios
      {...choices}
      style={styles.trough}
      targetStyle={styles.segment}
      lookOf={chosen => ({
        surface: [styles.thumb, chosen && styles.chosenThumb],
        tone: chosen ? 'plain' : 'muted',
      })}
    />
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
