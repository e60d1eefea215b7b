import {addExpense} from '../support/builders';
import {addPhoto, createScanServices} from '../support/receiptBuilders';
import {advanceTime, changeAppState, pressControl, renderApp} from '../support/renderApp';

const CLEANUP_DURATION_MS = 1500;

let services;

beforeEach(async () => {
  services = await createScanServices();
});

async function listPhotosAfterCleanup() {
  await advanceTime(CLEANUP_DURATION_MS);
  return services.fileStorage.listPhotoFileNames();
}

it('deletes at launch the photo that a killed app left', async () => {
  await addPhoto(services);

  await renderApp(services);

  expect(await listPhotosAfterCleanup()).toEqual([]);
});

describe('the photo of a scan', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressControl('Scan receipt');
  });

  it('is deleted when the review closes', async () => {
    await pressControl('Back');

    expect(await listPhotosAfterCleanup()).toEqual([]);
  });

  it('is kept while its form is open in the background', async () => {
    await pressControl('Use these details');
    await changeAppState('background');

    expect(await listPhotosAfterCleanup()).toHaveLength(1);
  });

  it('is deleted when its form is discarded', async () => {
    await pressControl('Use these details');
    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await listPhotosAfterCleanup()).toEqual([]);
  });
});

describe('the photo of a saved expense', () => {
  let receipt;

  beforeEach(async () => {
    receipt = await addPhoto(services);
    await addExpense(services, {merchant: 'Green Market', receipt});
    await renderApp(services);
    await pressControl(/^Green Market/);
  });

  async function changePhoto(actionLabel) {
    await pressControl('Replace or remove photo');
    await pressControl(actionLabel);
  }

  async function deleteExpenseAndWait(durationMs) {
    await pressControl('Delete expense');
    await pressControl('Delete');
    await advanceTime(durationMs);
  }

  it('is deleted when its replacement is saved', async () => {
    await changePhoto('Choose from photos');
    await pressControl('Save expense');

    expect(await listPhotosAfterCleanup()).toEqual([expect.not.stringContaining(receipt.imageUri)]);
  });

  it('is the only one kept when its replacement is discarded', async () => {
    await changePhoto('Take a photo');
    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await listPhotosAfterCleanup()).toEqual([receipt.imageUri]);
  });

  it('is deleted when its removal is saved', async () => {
    await changePhoto('Remove photo');
    await pressControl('Save expense');

    expect(await listPhotosAfterCleanup()).toEqual([]);
  });

  it('is deleted once Undo has expired', async () => {
    await deleteExpenseAndWait(8000);

    expect(await listPhotosAfterCleanup()).toEqual([]);
  });

  it('is kept by Undo', async () => {
    await deleteExpenseAndWait(6000);
    await pressControl('Undo');
    await advanceTime(8000);

    expect(await listPhotosAfterCleanup()).toEqual([receipt.imageUri]);
  });

  it('is kept by the Retry of a rejected Undo', async () => {
    await deleteExpenseAndWait(6000);
    services.database.rejectWrites();
    await pressControl('Undo');
    services.database.acceptAllStatements();
    await advanceTime(6000);
    await pressControl('Retry');

    expect(await listPhotosAfterCleanup()).toEqual([receipt.imageUri]);
  });
});
