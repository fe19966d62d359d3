import type { ComponentType } from 'react';
import { bodyScreens } from './routes/body';
import { coachScreens } from './routes/coach';
import { communityScreens } from './routes/community';
import { historyScreens } from './routes/history';
import { loggerScreens } from './routes/logger';
import { messagesScreens } from './routes/messages';
import { nutritionScreens } from './routes/nutrition';
import { photosScreens } from './routes/photos';
import { scheduleScreens } from './routes/schedule';
import { settingsScreens } from './routes/settings';
import { transferScreens } from './routes/transfer';

const table = {
  ...bodyScreens,
  ...coachScreens,
  ...communityScreens,
  ...historyScreens,
  ...loggerScreens,
  ...messagesScreens,
  ...nutritionScreens,
  ...photosScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...transferScreens,
};

/** Each table has already matched its components to their routes' parameters. */
export const ALL_SCREENS = Object.entries(table).map(([name, { component, coversTabs }]) => ({
  name,
  component: component as ComponentType,
  coversTabs,
}));
