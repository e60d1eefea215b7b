/** Records the pending reminders. `permission` is the result of both permission calls. */
export function createFakeReminderScheduler() {
  const listeners = new Set();
  const scheduler = {
    permission: 'granted',
    pendingReminders: [],
    getPermission: async () => scheduler.permission,
    requestPermission: jest.fn(async () => scheduler.permission),
    replaceReminders: jest.fn(async reminders => {
      scheduler.pendingReminders = reminders;
    }),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressReminder: target => listeners.forEach(listener => listener(target)),
  };
  return scheduler;
}
