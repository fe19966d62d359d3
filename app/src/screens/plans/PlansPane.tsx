/** The Plans part of the Train tab. It scrolls itself. */
export function PlansPane() {
  return null; // SLOT
}
