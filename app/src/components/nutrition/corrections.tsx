import type { Corrections } from '../sync/corrections';

export const nutritionCorrections: Corrections = {}; // SLOT
