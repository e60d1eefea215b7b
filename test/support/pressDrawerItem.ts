import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from './renderApp';

export async function pressDrawerItem(label) {
  await pressControl('Open menu');
  // Reanimated updates no styles under Jest, so the open drawer still counts as hidden.
  fireEvent.press(screen.getByLabelText(label, {includeHiddenElements: true}));
  await advanceTime();
}
