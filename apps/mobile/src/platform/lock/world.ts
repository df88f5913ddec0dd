import type { LockWorld, Proof } from '@journal/core/lock/lock.ts';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** iOS says `not_enrolled` of a missing face or finger, which is no reason to open. */
const NO_PASSCODE = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

async function verify(): Promise<Proof> {
  const result = await authenticateAsync({
    promptMessage: 'Unlock your journal',
    disableDeviceFallback: false,
  });
  if (result.success) return 'owner';
  return result.error === NO_PASSCODE ? 'no-passcode' : 'refused';
}

/** iOS blurs the app as it leaves the screen. Each request adds another observer, so it is made once. */
function blurInSwitcher(): LockWorld['protect'] {
  let blurring = false;
  return async (on) => {
    if (on === blurring) return;
    blurring = on;
    if (on) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    else await ScreenCapture.disableAppSwitcherProtectionAsync();
  };
}

/** Android blanks a secure window. The library skips a key it has seen, even when the window is a new one. */
function secureWindow(): LockWorld['protect'] {
  let key = 0;
  return async (on) => {
    const previous = String(key++);
    if (on) await ScreenCapture.preventScreenCaptureAsync(String(key));
    await ScreenCapture.allowScreenCaptureAsync(previous);
  };
}

export function lockWorld(): LockWorld {
  return {
    method: 'phone',
    available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    enrol: verify,
    verify,
    protect: Platform.OS === 'ios' ? blurInSwitcher() : secureWindow(),
  };
}
