import { ChatScreen } from '../../screens/messages/ChatScreen';
import { ConversationsScreen } from '../../screens/messages/InboxScreen';
import type { ScreenTable } from '../screenTable';

/** A thread by its id or by its patient, and text to start the message with. */
export type ChatParams = { threadId?: string; patientId?: string; draft?: string };

export type MessagesRoutes = {
  Chat: ChatParams;
  Conversations: undefined;
};

export const messagesScreens: ScreenTable<MessagesRoutes> = {
  Chat: { component: ChatScreen, coversTabs: true },
  Conversations: { component: ConversationsScreen },
};
