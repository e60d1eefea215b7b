import notifee, {type Event, EventType, type Notification} from '@notifee/react-native';

import type {ReminderScheduler, ReminderTarget} from '../ReminderScheduler';

/**
 * A press that launches the app may arrive as an event, as the initial notification, or as both.
 * The id alone does not identify a duplicate, because the daily reminder keeps its id.
 */
const DUPLICATE_PRESS_WINDOW_MS = 10_000;

function parseTarget({data}: Notification): ReminderTarget {
  if (data?.screen === 'bill' && typeof data.billId === 'string') {
    return {screen: 'bill', billId: data.billId};
  }
  return {screen: data?.screen === 'bills' ? 'bills' : 'today'};
}

/**
 * Registers notifee's handlers and returns the subscribe function. The latest press is buffered
 * while there is no subscriber.
 */
export function listenForNotificationPresses(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<(target: ReminderTarget) => void>();
  const pressTimestampById = new Map<Notification['id'], number>();
  let pendingTarget: ReminderTarget | null = null;

  function flushPendingTarget() {
    if (pendingTarget && listeners.size > 0) {
      const target = pendingTarget;
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function handlePress(notification: Notification) {
    const previousTimestamp = pressTimestampById.get(notification.id) ?? 0;
    if (Math.abs(Date.now() - previousTimestamp) < DUPLICATE_PRESS_WINDOW_MS) {
      return;
    }
    pressTimestampById.set(notification.id, Date.now());
    pendingTarget = parseTarget(notification);
    flushPendingTarget();
  }

  function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      handlePress(initialPress.notification);
    }
  });

  return listener => {
    listeners.add(listener);
    flushPendingTarget();
    return () => {
      listeners.delete(listener);
    };
  };
}
