import type { AppNotification } from './notificationTypes';

export interface PageNotification extends AppNotification {
  open(): void;
}

let shown: readonly PageNotification[] = [];
const listeners = new Set<() => void>();

function replace(id: string, ...added: PageNotification[]): void {
  shown = [...shown.filter(other => other.id !== id), ...added];
  listeners.forEach(listener => listener());
}

/** Notifications that the app draws itself, because the browser will not. A phone has none. */
export const pageNotifications = {
  read: () => shown,
  add: (notification: PageNotification) => replace(notification.id, notification),
  remove: (id: string) => replace(id),
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
