import { daysBetween, RECENT_FOOD_DAYS } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useToday } from '../../utils/useClock';
import { WhenLoaded } from '../sync';

/** Recent days are in memory from start-up. Older ones must not look unlogged while they load. */
export function WhenDaysLoaded({ from, children }: { from: string; children: ReactNode }) {
  const isRecent = daysBetween(from, useToday()) <= RECENT_FOOD_DAYS;
  return <WhenLoaded recentOnly={isRecent}>{children}</WhenLoaded>;
}
