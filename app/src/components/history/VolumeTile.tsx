/** A half-width tile on Today. */
export function VolumeTile() {
  return null; // SLOT
}
