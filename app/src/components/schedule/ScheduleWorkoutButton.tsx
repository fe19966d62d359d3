/** "Schedule" on Workout Detail. */
export function ScheduleWorkoutButton(_props: { planDayId: string; title: string }) {
  return null; // SLOT
}
