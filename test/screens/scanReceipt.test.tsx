import {screen} from '@testing-library/react-native';

import {addBill} from '../support/billBuilders';
import {createScanServices, setRecognizedLines} from '../support/receiptBuilders';
import {advanceTime, findControl, pressControl, renderApp, typeText} from '../support/renderApp';

const FAILURE_TITLE = "Couldn't read this receipt";

let services;

beforeEach(async () => {
  services = await createScanServices();
  await renderApp(services);
});

describe('a scan from Today', () => {
  it('saves the expense and returns to Today', async () => {
    await pressControl('Scan receipt');
    await pressControl('Use these details');
    await pressControl('Save expense');

    expect(await findControl('Open menu')).toBeOnTheScreen();
    expect(await services.repository.expenses.listAll()).toMatchObject([
      {amount: '24.50', merchant: 'Green Market', categoryId: 'groceries', source: 'receipt'},
    ]);
  });

  it('shows a matching bill on the review and links it on save', async () => {
    const bill = await addBill(services, {name: 'Electricity', nextDueDate: '2027-01-23'});
    setRecognizedLines(services, ['CITY ELECTRICITY', '2027-01-20', 'TOTAL 48.10']);

    await pressControl('Scan receipt');
    expect(screen.getByText('Pays the bill due Jan 23')).toBeOnTheScreen();
    await pressControl('Use these details');
    await pressControl('Save expense');

    expect(await services.repository.expenses.listAll()).toMatchObject([
      {billId: bill.id, billDueDate: '2027-01-23'},
    ]);
  });

  it('keeps the photo for manual entry when recognition throws', async () => {
    services.textRecognizer.recognize.mockRejectedValue(new Error('Inference error'));

    await pressControl('Scan receipt');
    await pressControl('Enter manually');

    expect(await findControl('View receipt photo')).toBeOnTheScreen();
  });

  it('shows the failure screen when the photo cannot be decoded', async () => {
    jest.spyOn(services.fileStorage, 'storePhoto').mockRejectedValue(new Error('Decoding error'));

    await pressControl('Scan receipt');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('links to the system settings when the camera permission is denied', async () => {
    services.imagePicker.capturePhoto.mockResolvedValue({status: 'permissionDenied'});

    await pressControl('Scan receipt');
    await pressControl('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('reads a library photo on a device without a camera', async () => {
    services.imagePicker.capturePhoto.mockResolvedValue({status: 'cameraUnavailable'});

    await pressControl('Scan receipt');
    await pressControl('Choose from photos');

    expect(screen.getByText('$24.50')).toBeOnTheScreen();
  });
});

describe('a recognizer that does not answer', () => {
  const getSignal = () => services.textRecognizer.recognize.mock.lastCall[1];

  beforeEach(async () => {
    services.textRecognizer.recognize.mockReturnValue(new Promise(() => {}));
    await pressControl('Scan receipt');
  });

  it('times out after 15 s', async () => {
    await advanceTime(14_000);
    expect(screen.getByText('Reading your receipt…')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(getSignal().aborted).toBe(true);
  });

  it('is aborted by Cancel', async () => {
    await pressControl('Cancel');

    expect(await findControl('Take a photo')).toBeOnTheScreen();
    expect(getSignal().aborted).toBe(true);
  });

  it('is aborted when the screen closes', async () => {
    await pressControl('Back');

    expect(getSignal().aborted).toBe(true);
  });
});

describe('a scan from the expense form', () => {
  async function scanAfterTyping(label, text) {
    await pressControl('Add expense');
    await typeText(label, text);
    await pressControl('Scan receipt');
    await pressControl('Use these details');
  }

  it('fills the empty fields and keeps the typed note', async () => {
    await scanAfterTyping('Note', 'For the picnic');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24.50');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('For the picnic');
  });

  it('replaces a typed amount after confirmation', async () => {
    await scanAfterTyping('Amount', '12');

    await pressControl('Use the receipt');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24.50');
  });

  it('attaches only the photo when the user keeps the typed amount', async () => {
    await scanAfterTyping('Amount', '12');

    await pressControl('Keep mine');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
    expect(await findControl('View receipt photo')).toBeOnTheScreen();
  });
});
