/** A half-width tile on Today. */
export function WeightTile() {
  return null; // SLOT
}
