import type { Area } from './area';
import { account } from './account';
import { backup } from './backup';
import { body } from './body';
import { coaching } from './coaching';
import { community } from './community';
import { devices } from './devices';
import { media } from './media';
import { messages } from './messages';
import { nutrition } from './nutrition';
import { schedule } from './schedule';
import { training } from './training';
import { transfer } from './transfer';

/** Rules, hooks and demo samples run in this order. */
export const AREAS: Area[] = [
  training,
  nutrition,
  body,
  coaching,
  schedule,
  messages,
  media,
  community,
  devices,
  account,
  transfer,
  backup,
];
