import type { HealthStore } from './healthStoreKit';

/** A browser has none. Phones get the `.ios` or `.android` file in place of this one. */
export const healthStore: HealthStore | null = null;
