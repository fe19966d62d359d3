/** Connected devices in Settings. */
export function DevicesSection() {
  return null; // SLOT
}
