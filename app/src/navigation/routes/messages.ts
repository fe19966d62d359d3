import type { ScreenTable } from '../screenTable';

export type MessagesRoutes = {
  Chat: { patientId: string; draft?: string };
};

export const messagesScreens: ScreenTable<MessagesRoutes> = {
  Chat: { component: () => null }, // SLOT
};
