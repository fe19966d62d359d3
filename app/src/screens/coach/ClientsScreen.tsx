/** The coach's Clients tab. */
export function ClientsScreen() {
  return null; // SLOT
}
