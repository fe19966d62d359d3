import type { Area } from '../area';

export const nutrition: Area = {};
