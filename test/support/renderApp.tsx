import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';

import {App} from '../../src/App';

/** Runs promises, animations and timers for `durationMs` of fake time. */
export function advanceTime(durationMs = 300) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services) {
  const onReady = jest.fn();
  render(<App services={services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await advanceTime();
}

/** Returns the first visible control whose accessibility label matches `label`. */
export async function findControl(label) {
  const [control] = await screen.findAllByRole(/^(button|tab|radio|checkbox|switch)$/, {
    name: label,
  });
  return control;
}

export async function pressControl(label) {
  fireEvent.press(await findControl(label));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function openDrawerDestination(label) {
  await pressControl('Open menu');
  // Reanimated updates no props under Jest, so the open drawer still counts as hidden.
  fireEvent.press(screen.getByLabelText(label, {includeHiddenElements: true}));
  await advanceTime();
}

/** Confirms the open date or time picker with `localTime`, such as `2027-01-20T12:00`. */
export async function confirmDateTimePicker(services, localTime) {
  const [pickerProps] = services.DateTimePicker.mock.lastCall;
  await act(async () => pickerProps.onConfirm(new Date(localTime)));
  await advanceTime();
}

/** `appState` is `active`, `inactive` or `background`. */
export async function changeAppState(appState) {
  await act(async () => AppState.emitChange(appState));
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(async () => BackHandler.emitBackPress());
  await advanceTime();
}
