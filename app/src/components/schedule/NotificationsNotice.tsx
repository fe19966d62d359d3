/** Shown on Today while notifications are denied. */
export function NotificationsNotice() {
  return null; // SLOT
}
