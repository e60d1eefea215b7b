import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import {Platform} from 'react-native';

import type {Authenticator} from '../Authenticator';

const MAX_BLUR_INTENSITY = 1;

async function hasDevicePasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

function setIosBlurOverlay(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? screenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : screenCapture.disableAppSwitcherProtectionAsync();
}

/** FLAG_SECURE blanks the app switcher preview, and also blocks screenshots. */
async function setAndroidSecureFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated prevent call, although a recreated activity has lost the flag.
  await screenCapture.allowScreenCaptureAsync();
  if (isEnabled) {
    await screenCapture.preventScreenCaptureAsync();
  }
}

export const nativeAuthenticator: Authenticator = {
  async authenticate(promptMessage) {
    // The error codes cannot decide this: `not_available` also means that the sensor is busy.
    if (!(await hasDevicePasscode())) {
      return 'unavailable';
    }
    const {success} = await authenticateAsync({promptMessage, requireConfirmation: false});
    return success ? 'success' : 'rejected';
  },

  setAppSwitcherProtection: isEnabled =>
    Platform.OS === 'ios' ? setIosBlurOverlay(isEnabled) : setAndroidSecureFlag(isEnabled),
};
