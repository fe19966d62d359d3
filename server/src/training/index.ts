import type { Area } from '../area';

export const training: Area = {};
