/** The Goals part of the Progress tab and of client detail. It scrolls itself. */
export function GoalsPane() {
  return null; // SLOT
}
