import {readFile} from 'node:fs/promises';

import type {AppDriver} from './fixtures';

export async function openBackupScreen(
  {openDrawerDestination, pressControl, t}: AppDriver,
  routeName: 'CreateBackup' | 'RestoreBackup',
) {
  await openDrawerDestination(t('navigation.drawer.DataSync'));
  await pressControl(new RegExp(`^${t(`settings.transfer.${routeName}.title`)},`));
}

/** Saves a backup from the backup screen, and returns the file's text. */
export async function downloadArchive({page, pressControl, t}: AppDriver) {
  const download = page.waitForEvent('download');
  await pressControl(t('common.saveToFile'));
  return readFile(await (await download).path(), 'utf8');
}

export function pickArchive({pickFile, t}: AppDriver, content: string) {
  const file = {
    name: 'backup.bin',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  return pickFile(t('backup.restore.chooseFile'), file);
}
