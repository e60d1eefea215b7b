import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {act, screen} from '@testing-library/react-native';

import {createTestServices} from '../support/createTestServices';
import {createRealTextRecognizer} from '../support/realTextRecognizer';
import {renderReceiptImage} from '../support/receiptImage';
import {findControl, pressControl, renderApp} from '../support/renderApp';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'receipt-'));

afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

/** Opens Scan with a camera that returns `contents`, and waits for the real model. */
async function scanImage(contents) {
  const photoPath = path.join(temporaryDirectory, `${crypto.randomUUID()}.jpg`);
  writeFileSync(photoPath, contents);
  const services = await createTestServices();
  const {recognize} = services.textRecognizer;
  recognize.mockImplementation(createRealTextRecognizer().recognize);
  services.fileStorage.getPhotoUri = () => photoPath;
  await renderApp(services);

  await pressControl('Scan receipt');
  await act(() => Promise.allSettled([recognize.mock.results[0].value]));
}

it('check 5: pre-fills the form with 24.50 and 2024-03-02 from a clear receipt', async () => {
  await scanImage(await renderReceiptImage());

  await pressControl('Use these details');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('24.50');
  expect(await findControl(/Mar 2, 2024/)).toBeOnTheScreen();
});

it('check 6: explains a denied camera permission and offers the photo picker', async () => {
  const services = await createTestServices();
  services.imagePicker.capturePhoto.mockResolvedValue({status: 'permissionDenied'});
  await renderApp(services);

  await pressControl('Scan receipt');

  expect(screen.getByText(/uses the camera only to photograph receipts/)).toBeOnTheScreen();
  expect(await findControl('Choose from photos')).toBeOnTheScreen();
});

it('shows the failure screen for a blank image', async () => {
  await scanImage(await renderReceiptImage({rows: []}));

  expect(await screen.findByText("Couldn't read this receipt")).toBeOnTheScreen();
});

it('shows the failure screen for a corrupt file', async () => {
  await scanImage(Buffer.from('corrupt'));

  expect(await screen.findByText("Couldn't read this receipt")).toBeOnTheScreen();
});
