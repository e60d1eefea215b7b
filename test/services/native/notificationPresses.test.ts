import {EventType} from '@notifee/react-native';
import {listenForNotificationPresses} from '@services/native/notificationPresses';

import {emitBackgroundEvent, emitForegroundEvent, notifeeNativeModule} from './fakeNotifeeHost';

jest.mock('react-native', () => require('./fakeNotifeeHost').fakeReactNative);

const TARGET = {screen: 'bill', billId: 'bill-1'};
const NOTIFICATION = {id: 'rent', data: TARGET};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: NOTIFICATION}};

let listener;

async function launchApp(initialPress = null) {
  notifeeNativeModule.getInitialNotification.mockResolvedValue(initialPress);
  const subscribe = listenForNotificationPresses();
  await jest.advanceTimersByTimeAsync(0);
  return subscribe;
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-07T12:00')});
  listener = jest.fn();
});

it.each([{screen: 'today'}, {screen: 'bills'}, TARGET])('delivers the target %j', async target => {
  const subscribe = await launchApp();
  subscribe(listener);

  emitForegroundEvent({type: EventType.PRESS, detail: {notification: {id: 'a', data: target}}});

  expect(listener.mock.calls).toEqual([[target]]);
});

it('delivers a press that arrives through the background handler', async () => {
  const subscribe = await launchApp();
  subscribe(listener);

  await emitBackgroundEvent(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('delivers the press that launched the app to a later subscriber', async () => {
  const subscribe = await launchApp({notification: NOTIFICATION});

  subscribe(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('delivers a launch press once when it also arrives as an event', async () => {
  const subscribe = await launchApp({notification: NOTIFICATION});
  subscribe(listener);

  await emitBackgroundEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat the launch press for a second subscriber', async () => {
  const subscribe = await launchApp({notification: NOTIFICATION});
  subscribe(jest.fn());

  subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press with the same id on the next day', async () => {
  const subscribe = await launchApp({notification: NOTIFICATION});
  subscribe(listener);

  jest.setSystemTime(new Date('2027-03-08T12:00'));
  emitForegroundEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async typeName => {
  const subscribe = await launchApp();
  subscribe(listener);

  emitForegroundEvent({...PRESS_EVENT, type: EventType[typeName]});

  expect(listener).not.toHaveBeenCalled();
});

it('does not call a listener that has unsubscribed', async () => {
  const subscribe = await launchApp();
  const unsubscribe = subscribe(listener);

  unsubscribe();
  emitForegroundEvent(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
