import type { Area } from '../area';
import { bodyRules } from './rules';

export const body: Area = { rules: bodyRules };
