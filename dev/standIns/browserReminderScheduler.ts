import type {ReminderScheduler} from '@services/ReminderScheduler';

import {getUrlParameter} from '../urlParameters';

/** Logs the schedule instead of delivering it. `?notifications=denied` refuses the permission. */
export function createBrowserReminderScheduler(): ReminderScheduler {
  const getPermission = async () =>
    getUrlParameter('notifications') === 'denied' ? 'denied' : 'granted';
  return {
    getPermission,
    requestPermission: getPermission,
    replaceReminders: async reminders => console.debug('Scheduled reminders', reminders),
    subscribeToPresses: () => () => {},
  };
}
