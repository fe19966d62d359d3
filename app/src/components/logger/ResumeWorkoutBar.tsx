/** Sits above the tab bar while a draft is open. */
export function ResumeWorkoutBar() {
  return null; // SLOT
}
