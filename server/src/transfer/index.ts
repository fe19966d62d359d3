import type { Area } from '../area';

export const transfer: Area = {};
