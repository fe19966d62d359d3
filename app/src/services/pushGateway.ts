import { newId } from '../utils/ids';
import type { TapTarget } from './notificationTypes';

export interface PushMessage {
  target?: TapTarget;
}
type PushHandler = (message: PushMessage) => void;

/** What a push vendor would provide. Each `on…` returns the function that stops it. */
export interface PushGateway {
  register(): Promise<string>;
  onReceive(handler: PushHandler): () => void;
  onOpen(handler: PushHandler): () => void;
}

const handlers = { receive: new Set<PushHandler>(), open: new Set<PushHandler>() };

const listenTo = (event: keyof typeof handlers) => (handler: PushHandler) => {
  handlers[event].add(handler);
  return () => void handlers[event].delete(handler);
};

/** The local version: its token reaches no vendor, and its events come from `fireLocalPush`. */
export const pushGateway: PushGateway = {
  register: async () => `local-${newId()}`,
  onReceive: listenTo('receive'),
  onOpen: listenTo('open'),
};

/** The test helper: acts as though a push had arrived, or had been tapped. */
export function fireLocalPush(event: keyof typeof handlers, message: PushMessage = {}): void {
  handlers[event].forEach(handler => handler(message));
}
