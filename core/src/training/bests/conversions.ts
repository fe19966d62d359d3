import { roundTo, toShown, toStored, type Unit, UNIT_SIZES } from '../../common';

type Conversion = [from: Unit, roundStep: number, typedIn: Unit];

/**
 * A stored value, and any round one in the other unit that it may be a retyping of: 220.5 lb may
 * be 100 kg. A best must stand however the two values are read, or converting could break a tie.
 */
const meaningsBy = (conversions: Conversion[]) => (stored: number) => [
  stored,
  ...conversions.flatMap(([from, step, typedIn]) => {
    const round = toStored(Math.round(stored / UNIT_SIZES[from] / step) * step, from);
    const retyped = toStored(toShown(round, typedIn), typedIn);
    return round > 0 && roundTo(retyped - stored, 6) === 0 ? [round] : [];
  }),
];

export const loadMeanings = meaningsBy([
  ['kg', 0.25, 'lb'],
  ['lb', 0.5, 'kg'],
]);

export const distanceMeanings = meaningsBy([
  ['km', 0.1, 'mi'],
  ['mi', 0.1, 'km'],
]);
