import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../../theme';
import { Row, Text } from '../ui';
import type { ChartPlan } from './chartPlan';
import { barPath, discsPath, levelPath } from './paths';
import { FAINT_OPACITY } from './seriesShapes';
import { SvgShapes } from './SvgShapes';
import type { ChartSeries, Shape } from './types';

const SWATCH = { width: 16, height: 10 };
const STROKE = levelPath(2, 14, 5);
const DOT = discsPath([{ x: 8, y: 5 }], 3);

function swatchOf(series: ChartSeries): Shape {
  if (series.kind === 'markers') return { path: DOT, color: palette.gold };
  const { color } = series;
  if (series.kind === 'bars') {
    const opacity = series.axis === 'second' ? FAINT_OPACITY : 1;
    return { path: barPath({ x: 8, y: 0 }, 8, 10), color, opacity };
  }
  if (series.kind !== 'line') return { path: STROKE, color, strokeWidth: 1.5, dash: [4, 4] };
  return series.faint ? { path: DOT, color } : { path: STROKE, color, strokeWidth: 3 };
}

function LegendView({ plan }: { plan: ChartPlan }) {
  const { t } = useTranslation();
  const entries = [
    ...plan.series.map(series => ({ series, text: series.label })),
    ...plan.distantGoals.map(({ goal, side }) => ({
      series: goal,
      text: goal.label && t(`chart.${side}`, { label: goal.label }),
    })),
  ].filter(entry => entry.text);
  if (entries.length === 0) return null;
  return (
    <Row wrap justify="center" gap="md">
      {entries.map(({ series, text }) => (
        <Row key={text} gap="xs">
          <SvgShapes shapes={[swatchOf(series)]} {...SWATCH} />
          <Text variant="caption">{text}</Text>
        </Row>
      ))}
    </Row>
  );
}

export const Legend = memo(LegendView);
