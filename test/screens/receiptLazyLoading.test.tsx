import {createScanServices} from '../support/receiptBuilders';
import {pressControl, renderApp} from '../support/renderApp';

const mockOnParserLoad = jest.fn();

jest.mock('@domain/receipts/parser/parseReceipt', () => {
  mockOnParserLoad();
  return jest.requireActual('@domain/receipts/parser/parseReceipt');
});

it('loads the receipt parser on the first scan, not at start-up', async () => {
  await renderApp(await createScanServices());
  expect(mockOnParserLoad).not.toHaveBeenCalled();

  await pressControl('Scan receipt');

  expect(mockOnParserLoad).toHaveBeenCalledTimes(1);
});
