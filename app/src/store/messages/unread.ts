/** The badge on the Messages or Inbox tab. */
export function useUnreadCount(): number {
  return 0; // SLOT
}
