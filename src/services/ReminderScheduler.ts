import type {CalendarDate, TimeOfDay} from '@domain/types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a press on the notification opens. */
export type ReminderTarget = {screen: 'today' | 'bills'} | {screen: 'bill'; billId: string};

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** With `time`, the first delivery in the device's time zone. */
  date: CalendarDate;
  time: TimeOfDay;
  repeatsDaily: boolean;
  target: ReminderTarget;
}

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `reminders` the only pending notifications. Android shows `channelName` in settings. */
  replaceReminders(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /**
   * Calls `listener` once for each pressed notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void;
}
