/** The History part of the Train tab and of client detail. It scrolls itself. */
export function HistoryPane() {
  return null; // SLOT
}
