import {screen} from '@testing-library/react-native';

import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {addDays, HAPPY_DAY, STRESSED_DAY} from '../support/insightBuilders';
import {findControl, pressControl, renderApp} from '../support/renderApp';

const STATEMENT = 'On stressed days you spent on average $2,480 vs $790 on happy days.';

/** Renders a journal of `dayCount` days from 16 January that alternate stressed and happy. */
async function renderMoodDays(dayCount, options = {}) {
  const services = await createTestServices(options);
  await addDays(services, '2027-01-16', [STRESSED_DAY, HAPPY_DAY], dayCount);
  await renderApp(services);
}

it('opens the expenses behind the combined slice of the smallest categories', async () => {
  const services = await createTestServices();
  await addDays(
    services,
    '2027-01-01',
    ['dining', 'groceries', 'travel', 'health'].map(categoryId => ({total: '50', categoryId})),
  );
  await addExpense(services, {amount: '4', categoryId: 'coffee'});
  await addExpense(services, {amount: '3', categoryId: 'transport'});
  await renderApp(services);
  await pressControl('Insights');

  await pressControl('2 more, $7.00');

  expect(await screen.findByText('2 expenses')).toBeOnTheScreen();
});

describe('Connections', () => {
  async function openConnections() {
    await pressControl('Insights');
    await pressControl(/See your connections$/);
  }

  it('labels a comparison of six days as an early look', async () => {
    await renderMoodDays(6);

    await openConnections();

    expect(await screen.findByText(STATEMENT)).toBeOnTheScreen();
    expect(screen.getByText('Early look')).toBeOnTheScreen();
  });

  it('says how many more days a mood needs', async () => {
    await renderMoodDays(5);

    await openConnections();

    expect(await screen.findByText('Happy appears after 1 more day.')).toBeOnTheScreen();
  });
});

describe('Insight Inbox', () => {
  it('shows the unread badge after a save that creates a card', async () => {
    await renderMoodDays(5);

    await pressControl('Set mood');
    await pressControl('Happy');
    await pressControl('Save mood');

    expect(await findControl('Insight Inbox, 1 new')).toBeOnTheScreen();
  });

  it('moves an opened card to Read', async () => {
    await renderMoodDays(6);
    await pressControl(/^Insight Inbox/);

    await pressControl('See expenses');
    await pressControl('Back');
    await pressControl('Read');

    expect(await screen.findByText(STATEMENT)).toBeOnTheScreen();
  });

  it('returns a dismissed card to New on Undo', async () => {
    await renderMoodDays(6);
    await pressControl(/^Insight Inbox/);
    await pressControl('Dismiss');
    await screen.findByText("You're all caught up");

    await pressControl('Undo');

    expect(await screen.findByText(STATEMENT)).toBeOnTheScreen();
  });

  it('renders a card in the current language', async () => {
    await renderMoodDays(6, {settings: {language: 'es'}});

    await pressControl(/^Novedades/);

    expect(await screen.findByText(/^Los días de estrés gastaste de media/)).toBeOnTheScreen();
  });
});
