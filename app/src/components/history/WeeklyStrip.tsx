/** This week's workouts, bests and volume, on Today. */
export function WeeklyStrip() {
  return null; // SLOT
}
