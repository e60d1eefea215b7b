import {assertFileSize} from '@domain/fileSize';
import {screen} from '@testing-library/react-native';
import {deleteExpense} from '@useCases/expenses/deleteExpense';

import {exportArchive} from '../support/backupBuilders';
import {
  chooseArchive,
  findTextAfterTransfer,
  openRestoreScreen,
} from '../support/backupScreenActions';
import {addBill} from '../support/billBuilders';
import {addExpense} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {buildSummaryText} from '../support/householdBuilders';
import {
  advanceTime,
  changeAppState,
  findControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

let services;

async function previewFile(content, expectedText = 'What will change') {
  await renderApp(services);
  await openRestoreScreen();
  await chooseArchive(services, content);
  await findTextAfterTransfer(expectedText);
}

async function exportJournalWithBill() {
  const source = await createTestServices();
  await addBill(source, {nextDueDate: '2027-02-10'});
  return exportArchive(source);
}

beforeEach(async () => {
  services = await createTestServices();
});

it('suggests a backup on Today once a change has been pending for 14 days', async () => {
  await addExpense(services);
  services.clock.setTime('2027-02-03T23:00');
  await renderApp(services);
  expect(screen.queryByText('Back up now')).toBeNull();

  services.clock.setTime('2027-02-04T08:00');
  await changeAppState('active');

  expect(await findControl('Back up now')).toBeOnTheScreen();
});

it('points to Household for a household summary', async () => {
  await previewFile(buildSummaryText(), "That's a household summary");

  expect(await findControl('Open Household')).toBeOnTheScreen();
});

it('states the limit for an oversized file', async () => {
  services.fileTransfer.pickFile = async maxByteCount => assertFileSize(3e9, maxByteCount);

  await previewFile('', 'This file is too large');

  expect(screen.getByText('A backup holds up to 2,000 MB. Nothing changed.')).toBeOnTheScreen();
});

it('brings back a deleted expense when the switch is on', async () => {
  const {id} = await addExpense(services);
  const archive = await exportArchive(services);
  await deleteExpense(services, id);
  await previewFile(archive, 'There is nothing new in this backup.');

  await pressControl('Bring back 1 deleted item');
  await findTextAfterTransfer('1 to add');
  await pressControl('Restore');
  await findTextAfterTransfer('Backup restored');

  expect(await services.repository.expenses.findById(id)).not.toBeNull();
});

it('keeps the preview after a rejected write, and restores on Retry', async () => {
  await previewFile(await exportJournalWithBill());
  services.database.rejectWrites();
  await pressControl('Restore');
  await findTextAfterTransfer(/^Nothing changed/);

  services.database.acceptAllStatements();
  await pressControl('Retry');

  expect(await findTextAfterTransfer('Backup restored')).toBeOnTheScreen();
});

it('asks for notifications and schedules the reminders of restored bills', async () => {
  services.reminderScheduler.permission = 'undetermined';
  await previewFile(await exportJournalWithBill());

  await pressControl('Restore');
  await findTextAfterTransfer('Backup restored');
  await advanceTime();

  expect(services.reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
  expect(services.reminderScheduler.pendingReminders[0]).toMatchObject({date: '2027-02-07'});
});
