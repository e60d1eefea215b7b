import {screen} from '@testing-library/react-native';

import {addExpense} from './support/builders';
import {createTestServices} from './support/createTestServices';
import {
  advanceTime,
  changeAppState,
  confirmDateTimePicker,
  findControl,
  pressControl,
  renderApp,
  typeText,
} from './support/renderApp';

describe('start-up', () => {
  it('opens the journal on Retry after the database could not be opened', async () => {
    const services = await createTestServices();
    services.database.rejectAllStatements();
    await renderApp(services);
    expect(screen.getByText("Your journal didn't open")).toBeOnTheScreen();
    services.database.acceptAllStatements();

    await pressControl('Retry');

    expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();
  });

  it('follows a Spanish device language', async () => {
    await renderApp(await createTestServices({deviceLocale: {languageTag: 'es-MX'}}));

    expect(screen.getByText('Jueves, 21 de enero')).toBeOnTheScreen();
  });

  it('shows the error screen when a component throws', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const services = await createTestServices();
    await services.repository.expenses.save({...(await addExpense(services)), amount: 'corrupt'});

    await renderApp(services);

    expect(await screen.findByText('Something went sideways')).toBeOnTheScreen();
  });
});

describe('the date of Today', () => {
  it('changes at midnight', async () => {
    const services = await createTestServices();
    services.clock.setTime('2027-01-21T23:59:58');
    await renderApp(services);

    services.clock.setTime('2027-01-22T00:00:00');
    await advanceTime(2000);

    expect(screen.getByText('Friday, January 22')).toBeOnTheScreen();
  });

  it('does not move a mood that is saved just after midnight', async () => {
    const services = await createTestServices();
    await renderApp(services);
    await pressControl('Set mood');
    await pressControl('Happy');
    services.clock.setTime('2027-01-22T00:00:05');
    await changeAppState('active');

    await pressControl('Save mood');

    expect(await services.repository.moodEntries.listByDate('2027-01-21')).toHaveLength(1);
  });

  it('changes when the app returns to the foreground', async () => {
    const services = await createTestServices();
    await renderApp(services);

    services.clock.setTime('2027-01-25T08:00');
    await changeAppState('active');

    expect(screen.getByText('Monday, January 25')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({
      settings: {onboardingDone: false},
      deviceLocale: {currencyCode: 'GBP'},
    });
    await renderApp(services);
    await pressControl('Get started');
  });

  it('preselects the currency of the device locale', async () => {
    expect(await findControl('British Pound')).toBeChecked();
  });

  it('stores the chosen currency, theme and reminder time', async () => {
    await typeText('Search currencies', 'swiss');
    await pressControl('Swiss Franc');
    await pressControl('Continue');
    await pressControl('Dark');
    await pressControl('Continue');
    await pressControl(/^Remind me at/);
    await confirmDateTimePicker(services, '2027-01-21T20:30');

    await pressControl('Remind me daily');

    expect(await services.settingsStorage.loadSettings()).toMatchObject({
      homeCurrency: 'CHF',
      theme: 'dark',
      dailyReminderTime: '20:30',
      onboardingDone: true,
    });
  });

  it('continues to Today with a note when notifications are refused', async () => {
    services.reminderScheduler.permission = 'denied';
    await pressControl('Continue');
    await pressControl('Continue');

    await pressControl('Remind me daily');

    expect(await screen.findByText('Nothing logged today')).toBeOnTheScreen();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});
