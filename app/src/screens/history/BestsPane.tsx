/** The Bests part of the Train tab and of client detail. It scrolls itself. */
export function BestsPane() {
  return null; // SLOT
}
