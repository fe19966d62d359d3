import type { Area } from '../area';

export const media: Area = {};
