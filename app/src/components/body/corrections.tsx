import type { Corrections } from '../sync/corrections';

export const bodyCorrections: Corrections = {}; // SLOT
