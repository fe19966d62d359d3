import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BodyRoutes } from './routes/body';
import type { CoachRoutes } from './routes/coach';
import type { CommunityRoutes } from './routes/community';
import type { HistoryRoutes } from './routes/history';
import type { LoggerRoutes } from './routes/logger';
import type { MessagesRoutes } from './routes/messages';
import type { NutritionRoutes } from './routes/nutrition';
import type { PhotosRoutes } from './routes/photos';
import type { ScheduleRoutes } from './routes/schedule';
import type { SettingsRoutes } from './routes/settings';
import type { TransferRoutes } from './routes/transfer';

export type TabRoutes = {
  TodayTab: NavigatorScreenParams<{ Home: undefined }> | undefined;
  TrainTab: NavigatorScreenParams<{ Home: { pane?: TrainPane } | undefined }> | undefined;
  NutritionTab: NavigatorScreenParams<{ Home: undefined }> | undefined;
  ProgressTab: NavigatorScreenParams<{ Home: { pane?: ProgressPane } | undefined }> | undefined;
  MessagesTab: NavigatorScreenParams<{ Home: undefined }> | undefined;
  ClientsTab: undefined;
  InboxTab: undefined;
  ModerationTab: undefined;
};

export type TrainPane = 'plans' | 'history' | 'bests';
export type ProgressPane = 'measurements' | 'goals' | 'photos';

export type AppRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BodyRoutes &
  CoachRoutes &
  CommunityRoutes &
  HistoryRoutes &
  LoggerRoutes &
  MessagesRoutes &
  NutritionRoutes &
  PhotosRoutes &
  ScheduleRoutes &
  SettingsRoutes &
  TransferRoutes;
