/** The reminder lead time and notification toggles in Settings. */
export function ReminderSettings() {
  return null; // SLOT
}
