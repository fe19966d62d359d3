import type { Goal, Measurement } from '@coachfit/core';
import { useUnitSystem } from '../../store/hooks';
import { formatGoalAim, formatReading, metricName } from '../../utils/formatBody';
import { GoalSheet } from '../goals/GoalSheet';
import { useGoalName } from '../goals/useGoalName';
import type { CorrectionProps, Corrections } from '../sync/corrections';
import { Text } from '../ui';
import { ReadingSheet } from './ReadingSheet';

function ReadingSummary({ typed: { metricKey, value } }: { typed: Measurement }) {
  const reading = formatReading(metricKey, value, useUnitSystem());
  return <Text variant="strong">{[metricName(metricKey), reading].join(' · ')}</Text>;
}

function ReadingEditor({ typed, onClose }: CorrectionProps<'measurement'>) {
  return <ReadingSheet visible editing={typed} onClose={onClose} />;
}

function GoalSummary({ typed }: { typed: Goal }) {
  const aim = formatGoalAim(typed, useUnitSystem());
  return <Text variant="strong">{[useGoalName(typed), aim].join(' · ')}</Text>;
}

function GoalEditor({ typed, onClose }: CorrectionProps<'goal'>) {
  return <GoalSheet visible editing={typed} onClose={onClose} />;
}

export const bodyCorrections: Corrections = {
  measurement: { Summary: ReadingSummary, Editor: ReadingEditor },
  goal: { Summary: GoalSummary, Editor: GoalEditor },
};
