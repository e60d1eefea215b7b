import {act, screen} from '@testing-library/react-native';
import {loadSettings} from '@useCases/settings/settings';
import {Keyboard, Platform} from 'react-native';

import {TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {
  changeAppState,
  findControl,
  openDrawerDestination,
  pressAndroidBack,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const LOCKED_TITLE = 'Your journal is locked';

let services;

afterEach(() => jest.restoreAllMocks());

async function launchApp({isAppLockEnabled = true, result = 'success'} = {}) {
  services = await createTestServices({settings: {isAppLockEnabled}});
  setAuthenticationResult(result);
  await renderApp(services);
}

function setAuthenticationResult(result) {
  services.authenticator.authenticate.mockResolvedValue(result);
}

/** The test clock starts at 13:05. */
async function suspendAppUntil(time) {
  await changeAppState('background');
  services.clock.setTime(`${TEST_DATE}T${time}`);
  await changeAppState('active');
}

describe('at launch', () => {
  it('hides the app from screen readers while the prompt is rejected', async () => {
    await launchApp({result: 'rejected'});

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Open menu')).toBeNull();
  });

  it('opens on a device that has no passcode', async () => {
    await launchApp({result: 'unavailable'});

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
  });

  it('protects the app switcher', async () => {
    await launchApp();

    expect(services.authenticator.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });
});

describe('after time in the background', () => {
  it('does not prompt by default', async () => {
    services = await createTestServices();
    await renderApp(services);

    await suspendAppUntil('18:00');

    expect(services.authenticator.authenticate).not.toHaveBeenCalled();
  });

  it('stays unlocked within the timeout', async () => {
    await launchApp();
    setAuthenticationResult('rejected');

    await suspendAppUntil('13:05:30');

    expect(screen.getByLabelText('Open menu')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when it locks', async () => {
    await launchApp();
    setAuthenticationResult('rejected');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await suspendAppUntil('13:06');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps typed input through locking and unlocking', async () => {
    await launchApp();
    await pressControl('New expense');
    await typeText('Merchant', 'Noodle Bar');
    setAuthenticationResult('rejected');
    await suspendAppUntil('13:06');
    setAuthenticationResult('success');

    await pressControl('Unlock');

    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Noodle Bar');
  });

  it('keeps Android back from closing a covered screen', async () => {
    await launchApp();
    await pressControl('New expense');
    jest.replaceProperty(Platform, 'OS', 'android');
    setAuthenticationResult('rejected');
    await suspendAppUntil('13:06');

    await pressAndroidBack();

    setAuthenticationResult('success');
    await pressControl('Unlock');
    expect(await findControl('Save expense')).toBeOnTheScreen();
  });
});

it.each(['inactive', 'background'])(
  'does not prompt again after a cancelled prompt made the app %s',
  async promptAppState => {
    let resolvePrompt;
    await launchApp({result: new Promise(resolve => (resolvePrompt = resolve))});
    await changeAppState(promptAppState);

    await act(async () => resolvePrompt('rejected'));
    await changeAppState('active');

    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  },
);

it.each([
  [false, 'success', true],
  [false, 'unavailable', false],
  [true, 'rejected', true],
  [true, 'unavailable', false],
])(
  'switching isAppLockEnabled from %s with the result %s stores %s',
  async (isAppLockEnabled, result, expected) => {
    await launchApp({isAppLockEnabled});
    await openDrawerDestination('Settings');
    setAuthenticationResult(result);

    await pressControl('App lock');

    expect(await loadSettings(services)).toMatchObject({isAppLockEnabled: expected});
  },
);
