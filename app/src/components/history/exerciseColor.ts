import type { Exercise } from '@coachfit/core';
import { muscleColors, palette } from '../../theme';

export const exerciseColor = ({ muscleGroup }: Pick<Exercise, 'muscleGroup'>): string =>
  muscleGroup ? muscleColors[muscleGroup] : palette.slate;
