/**
 * The parts of react-native that notifee uses. With these, notifee's own JavaScript runs in the
 * tests, including its validation of notifications and triggers.
 */
globalThis.__DEV__ = true;

const nativeEventListeners = {};
const headlessTaskProviders = {};
const EVENT_NAME = 'app.notifee.notification-event';

/** The pending `{notification, trigger}` pairs by notification id. */
export const pendingTriggers = new Map();

export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  createChannel: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  getTriggerNotificationIds: async () => [...pendingTriggers.keys()],
  cancelAllNotificationsWithIds: async ids => ids.forEach(id => pendingTriggers.delete(id)),
  createTriggerNotification: async (notification, trigger) =>
    pendingTriggers.set(notification.id, {notification, trigger}),
};

export const fakeReactNative = {
  Platform: {OS: 'android', Version: 34},
  NativeModules: {NotifeeApiModule: notifeeNativeModule},
  NativeEventEmitter: class {
    addListener(eventName, listener) {
      nativeEventListeners[eventName] = listener;
    }
  },
  AppRegistry: {
    registerHeadlessTask(taskName, taskProvider) {
      headlessTaskProviders[taskName] = taskProvider;
    },
  },
};

export function emitForegroundEvent(event) {
  nativeEventListeners[EVENT_NAME](event);
}

export function emitBackgroundEvent(event) {
  const runTask = headlessTaskProviders[EVENT_NAME]();
  return runTask(event);
}
