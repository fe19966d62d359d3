/** The hero card on Today. */
export function NextWorkoutCard() {
  return null; // SLOT
}
