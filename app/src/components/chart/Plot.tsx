import { memo } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import { textStyles } from '../../theme';
import { formatDay } from '../../utils/format';
import { Text } from '../ui';
import type { ChartLayout, PlotBox } from './chartLayout';
import type { DayTick } from './dayAxis';
import { ShapeCanvas } from './ShapeCanvas';
import type { AxisName } from './types';

export const MAX_LABEL_SCALE = 1.4;
export const LABEL_GAP = 6;

interface Props {
  layout: ChartLayout;
  box: PlotBox;
  width: number;
  labelScale: number;
  valueLabels: Record<AxisName, string[]>;
  gesture: ComposedGesture;
}

const DAY_STYLES = { weekday: 'weekdayShort', day: 'short', month: 'monthShort' } as const;

const dayLabel = ({ date, unit }: DayTick) =>
  unit === 'year' ? date.slice(0, 4) : formatDay(date, DAY_STYLES[unit]);

function AxisLabel({ text, place }: { text: string | undefined; place: TextStyle }) {
  return (
    <Text
      variant="caption"
      selectable={false}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, place]}
    >
      {text}
    </Text>
  );
}

function PlotView({ layout, box, width, labelScale, valueLabels, gesture }: Props) {
  const lineHeight = textStyles.caption.lineHeight * labelScale;
  const topAt = (y: number) => y - lineHeight / 2;
  const { dayLabelWidth } = box;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        collapsable={false}
        style={[styles.plot, { height: box.height + lineHeight + LABEL_GAP }]}
      >
        <ShapeCanvas shapes={layout.shapes} width={width} height={box.height} />
        {layout.valueTicks.first.map(({ value, y }, index) => (
          <AxisLabel
            key={value}
            text={valueLabels.first[index]}
            place={{ top: topAt(y), right: width - box.left + LABEL_GAP }}
          />
        ))}
        {layout.valueTicks.second.map(({ value, y }, index) => (
          <AxisLabel
            key={value}
            text={valueLabels.second[index]}
            place={{ top: topAt(y), left: box.right + LABEL_GAP }}
          />
        ))}
        {layout.dayTicks.map(tick => (
          <AxisLabel
            key={tick.date}
            text={dayLabel(tick)}
            place={{ ...styles.day, width: dayLabelWidth, left: tick.x - dayLabelWidth / 2 }}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Everything that stands still while a finger moves. */
export const Plot = memo(PlotView);

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
  label: { position: 'absolute', fontVariant: ['tabular-nums'] },
  day: { bottom: 0, textAlign: 'center' },
});
