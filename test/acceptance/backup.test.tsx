import {readStoredState} from '../support/backupBuilders';
import {chooseArchive, findTextAfterTransfer} from '../support/backupScreenActions';
import {createTestServices} from '../support/createTestServices';
import {
  findControl,
  openDrawerDestination,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {seedEveryTable} from '../support/seedEveryTable';

it('check 12: restores every field and photo after all data is deleted', async () => {
  const services = await createTestServices();
  await seedEveryTable(services);
  await renderApp(services);

  await openDrawerDestination('Settings');
  await pressControl(/^Back up everything/);
  await pressControl('Share backup');
  await findTextAfterTransfer('Backup complete');
  const expectedState = await readStoredState(services);

  await pressControl('Back');
  await pressControl(/^Delete all data/);
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
  expect(await services.repository.backup.countRows()).toMatchObject({expenses: 0});

  await pressControl('Restore from a backup');
  await chooseArchive(services, services.fileTransfer.exportedFiles[0].bytes);
  await findTextAfterTransfer('What will change');
  await pressControl('Restore');
  await findTextAfterTransfer('Backup restored');

  expect(await findControl(/^Pet Corner/)).toBeOnTheScreen();
  expect(await readStoredState(services)).toEqual(expectedState);
});
