/** The coach's Moderation tab. */
export function ModerationScreen() {
  return null; // SLOT
}
