import type {NotificationPermission} from '@services/ReminderScheduler';
import type {Services} from '@services/Services';

export function loadNotificationPermission({
  reminderScheduler,
}: Services): Promise<NotificationPermission> {
  return reminderScheduler.getPermission();
}

export function requestNotificationPermission({
  reminderScheduler,
}: Services): Promise<NotificationPermission> {
  return reminderScheduler.requestPermission();
}
