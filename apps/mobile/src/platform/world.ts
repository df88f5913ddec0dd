import type { World } from '@journal/core/core.ts';
import { createStore, type Store } from '@journal/core/store.ts';
import type { Clock } from '@journal/core/time/clock.ts';
import { localDay } from '@journal/core/time/days.ts';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { accountWorld } from './account/world';
import { archiveWorld } from './archive/world';
import { bellsWorld } from './bells/world';
import { lockWorld } from './lock/world';
import { secrets } from './secrets';
import { SERVER_URL } from './server-url';
import { openDriver } from './sqlite';
import { voiceWorld } from './voice/world';

const clock: Clock = {
  now: () => Date.now(),
  today: () => localDay(Date.now()),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

// iOS is `inactive` behind a permission or Face ID sheet, which is not leaving the app.
function watchForeground(): Store<boolean> {
  const foreground = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.set(state !== 'background'));
  return foreground;
}

export async function openWorld(onOpenElsewhere: () => void): Promise<World> {
  return {
    driver: await openDriver(onOpenElsewhere),
    clock,
    newId: randomUUID,
    server: (path, init) => fetch(SERVER_URL + path, init),
    serverUrl: SERVER_URL,
    region: () => getLocales().find((locale) => locale.regionCode)?.regionCode ?? null,
    secrets,
    foreground: watchForeground(),
    account: accountWorld(),
    archive: archiveWorld(),
    bells: bellsWorld(),
    lock: lockWorld(),
    voice: voiceWorld(),
  };
}
