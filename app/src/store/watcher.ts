import type { AppStore, RootState } from './createStore';

/** Work that goes on for a signed-in member whatever screen is open. */
export interface Watcher {
  /** Called after the first screen is drawn. Returns the function that stops it. */
  start?(store: AppStore): () => void;
  /** Called by the system's background task, while the app may be closed. */
  runInBackground?(store: AppStore): Promise<void>;
  /** How many things have not reached the server yet, for the warning before sign-out. */
  countUnsent?(state: RootState): number;
  /** Clears what the store does not hold, such as files and notifications. */
  onSignOut?(signOut: { userId: string; accountDeleted: boolean }): Promise<void>;
}
