import { roundTo, toShown, unitOf, type UnitSystem } from '../common';

const RACKS = {
  metric: { bar: 20, plates: [20, 15, 10, 5, 2.5, 1.25] },
  imperial: { bar: 45, plates: [45, 25, 10, 5, 2.5] },
};

/** All in the patient's own unit. */
interface BarLoading {
  bar: number;
  /** Heaviest first. */
  eachSide: number[];
  /** What the bar then weighs: a little under the load when no plates add up to it. */
  total: number;
}

/** How to load a standard bar, or null for a load lighter than the bar. */
export function loadBar(loadKg: number, system: UnitSystem): BarLoading | null {
  const { bar, plates } = RACKS[system];
  const load = toShown(loadKg, unitOf('mass', system));
  if (load < bar) return null;
  const eachSide: number[] = [];
  let total = bar;
  for (const plate of plates) {
    while (roundTo(total + 2 * plate, 2) <= load) {
      eachSide.push(plate);
      total += 2 * plate;
    }
  }
  return { bar, eachSide, total };
}
