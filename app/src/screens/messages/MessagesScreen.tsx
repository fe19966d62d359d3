/** The patient's Messages tab. */
export function MessagesScreen() {
  return null; // SLOT
}
