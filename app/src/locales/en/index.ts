import { body } from './body';
import { chart } from './chart';
import { coach } from './coach';
import { common } from './common';
import { community } from './community';
import { devices } from './devices';
import { goals } from './goals';
import { history } from './history';
import { logger } from './logger';
import { messages } from './messages';
import { nutrition } from './nutrition';
import { photos } from './photos';
import { plans } from './plans';
import { schedule } from './schedule';
import { settings } from './settings';
import { shell } from './shell';
import { signIn } from './signIn';
import { today } from './today';
import { transfer } from './transfer';

export const en = {
  body,
  chart,
  coach,
  common,
  community,
  devices,
  goals,
  history,
  logger,
  messages,
  nutrition,
  photos,
  plans,
  schedule,
  settings,
  shell,
  signIn,
  today,
  transfer,
} as const;
