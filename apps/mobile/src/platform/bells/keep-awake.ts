import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'sitting';

export function keepAwake(on: boolean): Promise<void> {
  return on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
}
