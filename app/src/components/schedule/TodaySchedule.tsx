/** The day's workouts, appointments and activities, on Today. */
export function TodaySchedule() {
  return null; // SLOT
}
