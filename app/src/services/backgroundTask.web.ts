/** A closed page runs nothing. */
export const backgroundTask = {
  define(_run: () => Promise<boolean>): void {},
  async enable(): Promise<void> {},
  async disable(): Promise<void> {},
};
