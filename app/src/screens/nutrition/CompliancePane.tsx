/** The Nutrition part of client detail. It scrolls itself. */
export function CompliancePane() {
  return null; // SLOT
}
