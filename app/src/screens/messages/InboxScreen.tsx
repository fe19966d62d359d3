/** The coach's Inbox tab. */
export function InboxScreen() {
  return null; // SLOT
}
