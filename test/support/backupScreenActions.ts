import {screen} from '@testing-library/react-native';

import {openDrawerDestination, pressControl} from './renderApp';

export async function openRestoreScreen() {
  await openDrawerDestination('Data & Sync');
  await pressControl(/^Restore a backup/);
}

export async function chooseArchive(services, content) {
  services.fileTransfer.setPickedFile('backup.bin', content);
  await pressControl('Choose a file');
}

/** Each file read takes real event loop turns, so the default of 1 s of fake time is too short. */
export function findTextAfterTransfer(text) {
  return screen.findByText(text, {}, {timeout: 20_000});
}
