import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette } from '../../theme';
import { formatClock, formatDay, formatNumber } from '../../utils/format';
import { Row, Stack, Text } from '../ui';
import { layOutChart, type Stop } from './chartLayout';
import { planChart } from './chartPlan';
import { Legend } from './Legend';
import { LABEL_GAP, MAX_LABEL_SCALE, Plot } from './Plot';
import type { ChartSeries } from './types';
import { useScrubbing } from './useScrubbing';
import type { AxisScale } from './valueAxis';

interface Props {
  from: string;
  to: string;
  /** Memoise it: paths are rebuilt whenever it changes. */
  series: readonly ChartSeries[];
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  readDay: (date: string) => { value: string; detail?: string };
  /** Of the first axis. */
  scale?: AxisScale;
  emptyText?: string;
  height?: number;
}

const DIGIT_WIDTH = 6.8;
const DAY_LABEL_WIDTH = 54;
const DOT_SIZE = 12;

const formatTick = (value: number, scale?: AxisScale) =>
  scale === 'seconds' ? formatClock(value) : formatNumber(value, 2);

function Cursor({ stop, height }: { stop: Stop; height: number }) {
  return (
    <View style={[styles.cursor, { height, transform: [{ translateX: stop.x }] }]}>
      {stop.dots.map(({ y, color }, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: color, transform: [{ translateY: y }] }]}
        />
      ))}
    </View>
  );
}

/** Values over days, spaced by real time. Reading a day redraws only the cursor and the readout. */
export function TimeChart({
  from,
  to,
  series,
  summary,
  readDay,
  scale,
  emptyText,
  height = 180,
}: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const plan = useMemo(() => planChart(series, from, to, scale), [series, from, to, scale]);
  const plot = useMemo(() => {
    const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
    const valueLabels = {
      first: plan.axes.first?.ticks.map(tick => formatTick(tick, scale)) ?? [],
      second: plan.axes.second?.ticks.map(tick => formatTick(tick)) ?? [],
    };
    const gutter = (labels: string[]) =>
      Math.max(0, ...labels.map(label => label.length * DIGIT_WIDTH * labelScale + LABEL_GAP));
    const left = gutter(valueLabels.first);
    const right = Math.max(left + DAY_LABEL_WIDTH, width - gutter(valueLabels.second));
    const box = { left, right, height, dayLabelWidth: DAY_LABEL_WIDTH * labelScale };
    return { box, labelScale, valueLabels, layout: layOutChart(plan, box) };
  }, [plan, width, height, fontScale, scale]);

  const { stop, isPicked, gesture, sliderProps } = useScrubbing(plot.layout.stops);
  const reading = stop && { ...readDay(stop.date), day: formatDay(stop.date, 'dated') };
  const access = reading && {
    ...sliderProps,
    'aria-label': summary,
    'aria-valuetext': [reading.day, reading.value, reading.detail].filter(Boolean).join(', '),
  };

  return (
    <Stack gap="sm">
      {reading && (
        <Stack gap="none" aria-hidden testID="chart-readout">
          <Row justify="space-between" align="baseline">
            <Text variant="value">{reading.value}</Text>
            <Text variant="label" tone="soft">
              {reading.day}
            </Text>
          </Row>
          <Text variant="detail">{reading.detail || t('chart.hint')}</Text>
        </Stack>
      )}
      <View
        {...access}
        testID="chart"
        style={{ minHeight: height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Plot {...plot} width={width} gesture={gesture} />}
        {stop && isPicked && <Cursor stop={stop} height={height} />}
        {!stop && (
          <View style={[StyleSheet.absoluteFill, styles.empty]}>
            <Text tone="muted" align="center">
              {emptyText ?? t('chart.empty')}
            </Text>
          </View>
        )}
      </View>
      <Legend plan={plan} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', justifyContent: 'center' },
  cursor: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    backgroundColor: palette.outline,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: palette.card,
  },
});
