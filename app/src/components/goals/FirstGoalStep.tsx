/** The optional first goal in Onboarding, with its own save and skip buttons. */
export function FirstGoalStep(_props: { onDone(): void }) {
  return null; // SLOT
}
