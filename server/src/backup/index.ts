import type { Area } from '../area';
import { EXPIRY_CHECK_MS, removeExpired } from './folder';

export const backup: Area = {
  jobs: [{ name: 'removeExpiredBackups', everyMs: EXPIRY_CHECK_MS, run: removeExpired }],
};
