import {addCalendarDays, toLocalInstant} from '@domain/dates/calendarDate';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';

import type {Reminder, ReminderScheduler} from '../ReminderScheduler';
import {getNotificationPermission, requestNotificationPermission} from './notificationPermission';
import {listenForNotificationPresses} from './notificationPresses';

const CHANNEL_ID = 'reminders';

/** notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function buildNotification(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: escapeText(reminder.title),
    body: escapeText(reminder.body),
    data: reminder.target,
    android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  };
}

/** Returns null when `reminder` does not repeat and its time has passed. */
function findNextTimestamp(reminder: Reminder): number | null {
  const minTimestamp = Date.now() + MIN_LEAD_TIME_MS;
  let date = reminder.date;
  while (toLocalInstant(date, reminder.time).getTime() < minTimestamp) {
    if (!reminder.repeatsDaily) {
      return null;
    }
    date = addCalendarDays(date, 1);
  }
  return toLocalInstant(date, reminder.time).getTime();
}

/** Replaces the pending notification that has the same id. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  const timestamp = findNextTimestamp(reminder);
  if (timestamp === null) {
    await notifee.cancelTriggerNotifications([reminder.id]);
    return;
  }
  await notifee.createTriggerNotification(buildNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    repeatFrequency: reminder.repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
    // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

/**
 * Cancels by id. Without ids, notifee on Android resolves before it has emptied its table, so the
 * deletion could also remove the reminders that are scheduled next.
 */
async function cancelObsoleteReminders(reminders: readonly Reminder[]): Promise<void> {
  const currentIds = new Set(reminders.map(reminder => reminder.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingIds.filter(id => !currentIds.has(id)));
}

async function replaceReminders(reminders: readonly Reminder[], channelName: string) {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
  await cancelObsoleteReminders(reminders);
  for (const reminder of reminders) {
    await scheduleReminder(reminder);
  }
}

/** Registers notifee's background handler, so it must be called while the bundle loads. */
export function createNativeReminderScheduler(): ReminderScheduler {
  const mutex = new Mutex();
  return {
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    replaceReminders: (reminders, channelName) =>
      mutex.runExclusive(() => replaceReminders(reminders, channelName)),
    subscribeToPresses: listenForNotificationPresses(),
  };
}
