/** The coach's latest message, on Today. */
export function LatestMessageCard() {
  return null; // SLOT
}
