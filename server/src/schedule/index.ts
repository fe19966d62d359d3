import type { Area } from '../area';

export const schedule: Area = {};
