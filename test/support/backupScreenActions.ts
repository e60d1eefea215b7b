import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from './renderApp';

/** An animated prop reveals the drawer to accessibility queries, and it is not updated under Jest. */
export async function openSettings() {
  await pressControl('Open menu');
  fireEvent.press(screen.getByLabelText('Settings', {includeHiddenElements: true}));
  await advanceTime();
}

export async function openRestoreScreen() {
  await openSettings();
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
