/** The Measurements part of the Progress tab and of client detail. It scrolls itself. */
export function MeasurementsPane() {
  return null; // SLOT
}
