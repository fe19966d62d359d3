/** Import and export in Settings; export alone in client detail. */
export function TransferSection() {
  return null; // SLOT
}
