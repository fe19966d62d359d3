import type { AppNotification, NotificationService, TapTarget } from './notificationTypes';
import { pageNotifications } from './pageNotifications';

/** One long timer would stand still while the computer sleeps, so the clock is read instead. */
const CHECK_EVERY_MS = 1000;

const pending = new Map<string, { notification: AppNotification; atMs: number }>();
const shownByBrowser = new Map<string, Notification>();
let ticker: ReturnType<typeof setInterval> | undefined;
let tapListener: ((target: TapTarget) => void) | null = null;

function withdraw(id: string): void {
  pending.delete(id);
  shownByBrowser.get(id)?.close();
  shownByBrowser.delete(id);
  pageNotifications.remove(id);
}

function showByBrowser({ id, title, body }: AppNotification): Notification | null {
  if (!('Notification' in window) || Notification.permission !== 'granted') return null;
  try {
    return new Notification(title, { body, tag: id });
  } catch (error) {
    // Browsers on Android grant the permission, yet allow only a service worker to use it.
    if (error instanceof TypeError) return null;
    throw error;
  }
}

function show(notification: AppNotification): void {
  const { id, target } = notification;
  function open() {
    withdraw(id);
    window.focus();
    if (target) tapListener?.(target);
  }
  withdraw(id);
  const shown = showByBrowser(notification);
  if (!shown) return pageNotifications.add({ ...notification, open });
  shown.onclick = open;
  shownByBrowser.set(id, shown);
}

function showDue(): void {
  for (const { notification, atMs } of pending.values()) {
    if (atMs <= Date.now()) show(notification);
  }
  if (pending.size > 0) return;
  clearInterval(ticker);
  ticker = undefined;
}

/** In a browser, notifications fire for as long as the page is open. */
export const notifications: NotificationService = {
  listenForTaps() {},
  onTap(listener) {
    tapListener = listener;
    return () => void (tapListener = null);
  },
  show: async notification => show(notification),
  async schedule(notification, atMs) {
    pending.set(notification.id, { notification, atMs });
    ticker ??= setInterval(showDue, CHECK_EVERY_MS);
  },
  ids: async () => [
    ...pending.keys(),
    ...shownByBrowser.keys(),
    ...pageNotifications.read().map(({ id }) => id),
  ],
  withdraw: async id => withdraw(id),
};
