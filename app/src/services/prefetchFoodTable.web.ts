import { loadFoodTable } from './foodTable';

/** Fetches the table while there is a signal. If that fails, search tries again and says so. */
export function prefetchFoodTable(afterMs: number): void {
  setTimeout(() => void Promise.allSettled([loadFoodTable()]), afterMs);
}
