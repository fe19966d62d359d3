import type { Area } from '../area';

export const coaching: Area = {};
