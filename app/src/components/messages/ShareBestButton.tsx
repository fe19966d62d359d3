/** Lets a patient share a best with their coach or the community, and a coach answer it. */
export function ShareBestButton(_props: { exerciseName: string; result: string }) {
  return null; // SLOT
}
