import { DAY_MS, planReminders, type Reminder } from '@coachfit/core';
import { i18n } from '../../locales';
import { notifications } from '../../services/notifications';
import type { AppNotification } from '../../services/notificationTypes';
import { formatWhen } from '../../utils/formatSchedule';
import { createTaskQueue } from '../../utils/taskQueue';
import { localDay } from '../../utils/useClock';
import type { AppThunk } from '../createStore';
import { selectCaughtUp } from '../records/selectors';
import { selectUser } from '../session/selectors';
import { selectItemsFrom } from './selectors';

const PREFIX = 'reminder:';

// Notifee can apply calls out of order, and sign-out must come after a run that is under way.
const inTurn = createTaskQueue();

/** The start is part of the id, so moving an item also withdraws a reminder that is on show. */
const idOf = ({ item }: Reminder) => `${PREFIX}${item.id}:${item.startsAt}:${item.reminderMin}`;

function notificationOf(reminder: Reminder): AppNotification {
  const { id: scheduledItemId, kind, planDayId, startsAt } = reminder.item;
  return {
    id: idOf(reminder),
    channel: { id: 'reminders', name: i18n.t('schedule.reminders') },
    title: i18n.t(`schedule.notification.${kind}`),
    body: formatWhen(startsAt, reminder.atMs),
    target: planDayId ? { opens: 'workout', planDayId, scheduledItemId } : { opens: 'today' },
  };
}

async function withdrawAllBut(kept: Reminder[]): Promise<void> {
  const keptIds = new Set(kept.map(idOf));
  for (const id of await notifications.ids()) {
    if (id.startsWith(PREFIX) && !keptIds.has(id)) await notifications.withdraw(id);
  }
}

export const withdrawReminders = (): Promise<void> => inTurn(() => withdrawAllBut([]));

/** Makes the device's reminders match the patient's schedule. Other notifications are left alone. */
export const reconcileReminders = (): AppThunk<Promise<void>> => (_dispatch, getState, runtime) =>
  inTurn(async () => {
    const state = getState();
    const user = selectUser(state);
    // The records that a coach has in view are a client's.
    if (!runtime.isSignedIn || user?.role !== 'patient' || !selectCaughtUp(state)) return;
    const nowMs = Date.now();
    const items = selectItemsFrom(state, localDay(nowMs - DAY_MS), nowMs);
    const { due, upcoming } = planReminders(items, user, nowMs);
    await withdrawAllBut([...due, ...upcoming]);
    // All are set afresh: Android forgets alarms when an app is stopped, and the time zone or the
    // permission for exact alarms may have changed.
    for (const reminder of upcoming) {
      await notifications.schedule(notificationOf(reminder), reminder.atMs);
    }
  });
