import {downloadArchive, openBackupScreen, pickArchive} from './support/backupActions';
import {test} from './support/fixtures';
import {SAMPLE_SCENARIO} from './support/screenStates';

test('restores a downloaded backup from onboarding', async ({app}) => {
  await app.openApp(SAMPLE_SCENARIO);
  await openBackupScreen(app, 'CreateBackup');
  const archive = await downloadArchive(app);
  await app.expectText('Nothing has changed since then.');

  await app.openApp();
  await app.pressControl('Restore from a backup');
  await pickArchive(app, archive);
  await app.pressControl('Restore');

  await app.expectText('Backup restored');
  await app.expectText('Corner Café');
});
