import * as appText from '@components/atoms/AppText/AppText';

import {addExpense} from './support/builders';
import {createTestServices} from './support/createTestServices';
import {advanceTime, pressControl, renderApp, typeText} from './support/renderApp';

jest.mock('@domain/receipts/parser/parseReceipt', () => {
  throw new Error('The receipt parser must load only when a scan starts');
});

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addExpense(services, {merchant: 'Metro'});
  jest.spyOn(appText, 'AppText');
  await renderApp(services);
});

/** Returns the texts that render when the content of the field `label` changes to `text`. */
async function listTextsRenderedByTyping(label, text) {
  appText.AppText.mockClear();
  await typeText(label, text);
  return appText.AppText.mock.calls.map(([props]) => props.children);
}

it.each(['Amount', 'Merchant', 'Note'])(
  'renders no other field for a keystroke in %s',
  async label => {
    await pressControl('New expense');
    await typeText(label, '1');

    const renderedTexts = await listTextsRenderedByTyping(label, '12');

    expect(renderedTexts).not.toContain('Category');
    expect(renderedTexts).not.toContain('Save expense');
  },
);

it('renders only the status line for a keystroke in the journal editor', async () => {
  await pressControl('Write journal');
  await typeText('Journal text', 'A');

  const renderedTexts = await listTextsRenderedByTyping('Journal text', 'An');

  expect(renderedTexts.flat().join('')).toBe('Saving…2 / 10,000');
});

it('reads no bill after journal text is saved', async () => {
  await pressControl('Write journal');
  services.database.statements.length = 0;

  await typeText('Journal text', 'A quiet day.');
  await advanceTime(1000);

  const sqlLog = services.database.statements.map(({sql}) => sql).join('\n');
  expect(sqlLog).toContain('INSERT INTO journalEntries');
  expect(sqlLog).not.toContain('nextDueDate');
});
