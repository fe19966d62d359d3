/** Upcoming items; in client detail, the appointment scheduler. It scrolls itself. */
export function SchedulePane() {
  return null; // SLOT
}
