import { z } from 'zod';
import { idField, instantField } from '../../common';
import type { Lift, Run, SetPlace, SetValues } from '../sets';

export const BEST_KINDS = ['max_load', 'est_1rm', 'max_reps', 'longest', 'fastest'] as const;
export type BestKind = (typeof BEST_KINDS)[number];

const personalBestSchema = z.object({
  patientId: idField,
  exerciseId: idField,
  kind: z.enum(BEST_KINDS),
  /** In kg, reps, seconds, metres or seconds per km, by kind and metric. */
  value: z.number(),
  setLogId: idField,
  /** The start of the set's workout. */
  achievedAt: instantField,
});
export type PersonalBest = z.infer<typeof personalBestSchema>;

/** The reply of `GET /patients/{id}/bests`. */
export const bestsReplySchema = z.object({ bests: z.array(personalBestSchema) });

/** A standing best, with the values of the set that holds it. */
export type HeldBest = Pick<PersonalBest, 'value' | 'setLogId' | 'achievedAt'> & SetValues;

/** All that an exercise's history means for its next set. It is plain JSON, and never mutated. */
export interface BestsState {
  held: Partial<Record<BestKind, HeldBest>>;
  /** The lifts that no other equals in both load and reps. */
  lifts: Lift[];
  /** The runs that no other at least as long has clearly outpaced. */
  runs: Run[];
  farthestM: number;
  /** The last working set taken in. */
  last: SetPlace | null;
}

export const NO_BESTS: BestsState = { held: {}, lifts: [], runs: [], farthestM: 0, last: null };

export interface BeatenBest {
  kind: BestKind;
  previous: number;
  value: number;
  /** Set when a pace is the fastest over this distance or more, though not the fastest of all. */
  overDistanceM?: number;
}

/** A value that a set takes over: from an earlier best, or as the baseline if `previous` is null. */
export interface Claim extends Omit<BeatenBest, 'previous'> {
  previous: number | null;
  /** The load or distance that the set was counted as, where it differs by unit rounding. */
  countedAs?: Partial<SetValues>;
}
