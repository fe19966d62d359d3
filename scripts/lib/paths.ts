import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), '..', '..');
export const APP = join(ROOT, 'app');
export const DIST = join(ROOT, 'dist');
export const WEB_BUILD = join(DIST, 'web');
export const CACHE = join(ROOT, '.cache');

export function installed(...path: string[]): string {
  return join(ROOT, 'node_modules', ...path);
}
