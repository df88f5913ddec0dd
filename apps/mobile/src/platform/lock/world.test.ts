import { authenticateAsync } from 'expo-local-authentication';
import NativeScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';
import { lockWorld } from './world';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({ __esModule: true, default: {} }));

const ios = Platform.OS === 'ios';

test('the phone’s passcode is accepted when biometrics are not', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await lockWorld().verify()).toBe('owner');
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
});

test.each([
  ['user_cancel', 'refused'],
  ['lockout', 'refused'],
  ['not_available', 'refused'],
  ['not_enrolled', ios ? 'refused' : 'no-passcode'],
  ['passcode_not_set', ios ? 'no-passcode' : 'refused'],
] as const)('%s comes to %s', async (error, proof) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await lockWorld().verify()).toBe(proof);
});

test('the app-switcher cover never lifts until the lock is turned off', async () => {
  const calls: string[] = [];
  const names = [
    'enableAppSwitcherProtection',
    'disableAppSwitcherProtection',
    'preventScreenCapture',
    'allowScreenCapture',
  ];
  for (const name of names) NativeScreenCapture[name] = async () => calls.push(name);
  const { protect } = lockWorld();
  for (const on of [true, true, false]) await protect(on);
  expect(calls).toEqual(
    ios
      ? ['enableAppSwitcherProtection', 'disableAppSwitcherProtection']
      : ['preventScreenCapture', 'preventScreenCapture', 'allowScreenCapture'],
  );
});
