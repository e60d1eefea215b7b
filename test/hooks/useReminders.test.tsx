import {act, screen} from '@testing-library/react-native';

import {addBill} from '../support/billBuilders';
import {createTestServices} from '../support/createTestServices';
import {
  advanceTime,
  changeAppState,
  findControl,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const DENIED_NOTE = /^Notifications are off/;

let services;
let scheduler;
let bill;

beforeEach(async () => {
  services = await createTestServices();
  scheduler = services.reminderScheduler;
  bill = await addBill(services, {nextDueDate: '2027-01-27'});
});

async function pressReminder(target) {
  await act(async () => scheduler.pressReminder(target));
  await advanceTime();
}

async function saveExistingBill() {
  await pressControl(/^Electricity,/);
  await pressControl('Edit bill');
  await typeText('Name', 'Power');
  await pressControl('Save bill');
}

describe('the schedule', () => {
  it('moves to the next occurrence after a payment', async () => {
    await renderApp(services);

    await pressControl('Pay Electricity');
    await pressControl('Save payment');

    expect(scheduler.pendingReminders[0]).toMatchObject({title: 'Electricity', date: '2027-02-24'});
  });

  it('names no bill while the app lock is on', async () => {
    await services.settingsStorage.updateSettings({isAppLockEnabled: true});

    await renderApp(services);

    expect(scheduler.replaceReminders.mock.calls[0][0][0].title).toBe('Bill reminder');
  });

  it('does not fail a save when scheduling rejects', async () => {
    scheduler.replaceReminders.mockRejectedValue(new Error('Scheduling rejected by the test'));
    await renderApp(services);

    await saveExistingBill();

    expect(screen.getByText('Bill saved')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  it('is requested when a bill is saved, and not at launch', async () => {
    scheduler.permission = 'undetermined';
    await renderApp(services);
    expect(scheduler.requestPermission).not.toHaveBeenCalled();

    await saveExistingBill();

    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('has a note while refused, until it is granted in the system settings', async () => {
    scheduler.permission = 'denied';
    await renderApp(services);
    await pressControl('Bills');
    await pressControl('Open phone settings');

    scheduler.permission = 'granted';
    await changeAppState('active');

    expect(services.openSystemSettings).toHaveBeenCalled();
    expect(screen.queryByText(DENIED_NOTE)).toBeNull();
  });
});

describe('a press', () => {
  it('opens the bill from a cold start', async () => {
    scheduler.subscribeToPresses = listener => {
      listener({screen: 'bill', billId: bill.id});
      return () => {};
    };

    await renderApp(services);

    expect(await findControl('Edit bill')).toBeOnTheScreen();
  });

  it('opens the Bills tab from a cold start', async () => {
    scheduler.subscribeToPresses = listener => {
      listener({screen: 'bills'});
      return () => {};
    };

    await renderApp(services);

    expect(await screen.findByText('1 active')).toBeOnTheScreen();
  });

  it('says so when the bill was deleted', async () => {
    await renderApp(services);

    await pressReminder({screen: 'bill', billId: 'deleted'});

    expect(screen.getByText('This bill is gone')).toBeOnTheScreen();
  });

  it.each([
    ['bill', 'Back'],
    ['today', 'Keep editing'],
  ])('for the %s screen keeps a half-typed form', async (targetScreen, returnLabel) => {
    await renderApp(services);
    await pressControl('Add expense');
    await typeText('Amount', '12.5');

    await pressReminder({screen: targetScreen, billId: bill.id});
    await pressControl(returnLabel);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.5');
  });
});
