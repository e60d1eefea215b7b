import {screen} from '@testing-library/react-native';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {addExpenses, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  advanceTime,
  confirmDateTimePicker,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openEditor() {
  await renderApp(services);
  await pressControl('Write journal');
}

function findStoredEntry() {
  return services.repository.journalEntries.findByDate(TEST_DATE);
}

it('saves the text after a pause in typing', async () => {
  await openEditor();

  await typeText('Journal text', 'A quiet day.');
  await advanceTime(1000);

  expect(await findStoredEntry()).toMatchObject({text: 'A quiet day.'});
});

it('saves the text when the screen closes before the pause ends', async () => {
  await openEditor();
  await typeText('Journal text', 'A quiet day.');

  await pressControl('Back');

  expect(await screen.findByLabelText("Today's journal: A quiet day.")).toBeOnTheScreen();
});

it('creates no entry when nothing is written', async () => {
  await openEditor();

  await pressControl('Back');

  expect(await findStoredEntry()).toBeNull();
});

it('asks before leaving text that could not be saved', async () => {
  await openEditor();
  services.database.rejectWrites();
  await typeText('Journal text', 'A quiet day.');

  await pressControl('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('removes an unlinked expense from the total', async () => {
  await addExpenses(services, [
    {merchant: 'Metro', amount: '2.90'},
    {amount: '4.60'},
    {amount: '1.00'},
  ]);
  await openEditor();

  await pressControl('Unlink Metro');

  expect(screen.getByText('$5.60')).toBeOnTheScreen();
});

it('shows both texts after moving the entry to a date that has one', async () => {
  await saveJournalText(services, {date: '2027-01-20', text: 'Wednesday.'});
  await openEditor();
  await typeText('Journal text', 'Written late.');
  await pressControl(/^Date/);
  await confirmDateTimePicker(services, '2027-01-20T12:00');

  await pressControl('Move entry');

  expect(await screen.findByLabelText('Journal text')).toHaveProp(
    'value',
    'Wednesday.\n\nWritten late.',
  );
});

it('shows the text that Undo restores while the editor is open', async () => {
  await saveJournalText(services, {date: TEST_DATE, text: 'A quiet day.'});
  await openEditor();
  await pressControl('Delete entry');
  await pressControl('Delete');
  await pressControl('Write journal');

  await pressControl('Undo');

  expect(await screen.findByDisplayValue('A quiet day.')).toBeOnTheScreen();
});

describe('with a merged entry of 12,000 characters', () => {
  beforeEach(async () => {
    await saveJournalText(services, {date: TEST_DATE, text: 'a'.repeat(12_000)});
    await services.repository.journalEntries.save({
      ...(await findStoredEntry()),
      syncState: 'conflict',
    });
    await openEditor();
  });

  it('raises the input limit to the length of the text', async () => {
    expect(await screen.findByLabelText('Journal text')).toHaveProp('maxLength', 12_000);
  });

  it('clears the conflict state', async () => {
    await advanceTime();

    expect(await findStoredEntry()).toMatchObject({syncState: 'pending'});
  });
});
