import type { Corrections } from '../sync/corrections';

export const workoutCorrections: Corrections = {}; // SLOT
