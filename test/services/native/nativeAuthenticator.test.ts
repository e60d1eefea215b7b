import {nativeAuthenticator} from '@services/native/nativeAuthenticator';
import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import {Platform} from 'react-native';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: {NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3},
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => {
  const callNames = [];
  return {
    callNames,
    allowScreenCaptureAsync: async () => callNames.push('allow'),
    preventScreenCaptureAsync: async () => callNames.push('prevent'),
    enableAppSwitcherProtectionAsync: async () => callNames.push('enableBlur'),
    disableAppSwitcherProtectionAsync: async () => callNames.push('disableBlur'),
  };
});

beforeEach(() => {
  screenCapture.callNames.length = 0;
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at the security level %s shows the prompt: %s', async (levelName, isPromptExpected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  authenticateAsync.mockResolvedValue({success: true});

  await nativeAuthenticator.authenticate('Unlock');

  expect(authenticateAsync.mock.calls.length > 0).toBe(isPromptExpected);
});

it('returns success when the user is verified', async () => {
  authenticateAsync.mockResolvedValue({success: true});

  expect(await nativeAuthenticator.authenticate('Unlock')).toBe('success');
});

it.each(['user_cancel', 'lockout', 'not_available'])(
  'returns rejected for %s on a device with a passcode',
  async error => {
    authenticateAsync.mockResolvedValue({success: false, error});

    expect(await nativeAuthenticator.authenticate('Unlock')).toBe('rejected');
  },
);

it('returns unavailable on a device without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeAuthenticator.authenticate('Unlock')).toBe('unavailable');
});

it.each([
  ['ios', true, ['enableBlur']],
  ['ios', false, ['disableBlur']],
  ['android', true, ['allow', 'prevent']],
  ['android', false, ['allow']],
])('on %s, setAppSwitcherProtection(%s) calls %j', async (platform, isEnabled, expectedCalls) => {
  Platform.OS = platform;

  await nativeAuthenticator.setAppSwitcherProtection(isEnabled);

  expect(screenCapture.callNames).toEqual(expectedCalls);
});
