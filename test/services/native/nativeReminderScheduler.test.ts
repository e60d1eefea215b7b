import {AlarmType, RepeatFrequency} from '@notifee/react-native';
import {createNativeReminderScheduler} from '@services/native/nativeReminderScheduler';

import {notifeeNativeModule, pendingTriggers} from './fakeNotifeeHost';

jest.mock('react-native', () => require('./fakeNotifeeHost').fakeReactNative);
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const scheduler = createNativeReminderScheduler();

function buildReminder(overrides = {}) {
  return {
    id: 'rent',
    title: 'Rent',
    body: 'Due tomorrow',
    date: '2027-03-08',
    time: '09:00',
    repeatsDaily: false,
    target: {screen: 'bill', billId: 'bill-1'},
    ...overrides,
  };
}

async function scheduleReminder(overrides) {
  await scheduler.replaceReminders([buildReminder(overrides)], 'Reminders');
  return pendingTriggers.get('rent');
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-07T12:00')});
  pendingTriggers.clear();
});

describe('trigger', () => {
  it('fires at the wall-clock time of the device time zone', async () => {
    const {trigger} = await scheduleReminder({date: '2027-07-01', time: '09:00'});

    expect(new Date(trigger.timestamp)).toEqual(new Date('2027-07-01T09:00'));
  });

  it('uses an inexact alarm', async () => {
    const {trigger} = await scheduleReminder();

    expect(trigger.alarmManager).toEqual({type: AlarmType.SET_AND_ALLOW_WHILE_IDLE});
  });

  it.each([
    [true, RepeatFrequency.DAILY],
    [false, RepeatFrequency.NONE],
  ])('maps repeatsDaily %s to repeatFrequency %i', async (repeatsDaily, expectedFrequency) => {
    const {trigger} = await scheduleReminder({repeatsDaily});

    expect(trigger.repeatFrequency).toBe(expectedFrequency);
  });

  it('starts a daily reminder tomorrow when its time has passed', async () => {
    const {trigger} = await scheduleReminder({date: '2027-03-07', repeatsDaily: true});

    expect(new Date(trigger.timestamp)).toEqual(new Date('2027-03-08T09:00'));
  });
});

describe('notification', () => {
  it('has the channel, the small icon and a press action that opens the app', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    });
  });

  it('holds the target in its data', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.data).toEqual({screen: 'bill', billId: 'bill-1'});
  });

  it('escapes HTML on Android', async () => {
    const {notification} = await scheduleReminder({body: 'AT&T <home>\nRent'});

    expect(notification.body).toBe('AT&amp;T &lt;home><br>Rent');
  });
});

describe('replaceReminders', () => {
  it('creates the channel with channelName', async () => {
    await scheduler.replaceReminders([], 'Recordatorios');

    expect(notifeeNativeModule.createChannel).toHaveBeenLastCalledWith(
      expect.objectContaining({id: 'reminders', name: 'Recordatorios'}),
    );
  });

  it('skips a past reminder and schedules the rest', async () => {
    const pastReminder = buildReminder({id: 'gym', date: '2027-03-07', time: '12:00'});

    await scheduler.replaceReminders([pastReminder, buildReminder()], 'Reminders');

    expect([...pendingTriggers.keys()]).toEqual(['rent']);
  });

  it('cancels a pending reminder whose new time has passed', async () => {
    await scheduleReminder({date: '2027-03-07', time: '18:00'});

    await scheduleReminder({date: '2027-03-07', time: '09:00'});

    expect(pendingTriggers.size).toBe(0);
  });

  it('cancels the reminders that are no longer listed', async () => {
    await scheduleReminder({id: 'gym'});

    await scheduleReminder({id: 'rent'});

    expect([...pendingTriggers.keys()]).toEqual(['rent']);
  });

  it('applies overlapping calls in order', async () => {
    await Promise.all([scheduleReminder({id: 'gym'}), scheduleReminder({id: 'rent'})]);

    expect([...pendingTriggers.keys()]).toEqual(['rent']);
  });
});
