/** Shown on Today while a link has expired. */
export function RelinkNotice() {
  return null; // SLOT
}
