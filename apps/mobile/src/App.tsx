import type { World } from '@journal/core/core.ts';
import type { Store } from '@journal/core/store.ts';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CoreContext, useCore, useStore } from './core-context';
import type { Launch } from './launch';
import { Navigation } from './navigation/Navigation';
import { CareSheet } from './parts/CareSheet';
import { ConsentSheet } from './parts/ConsentSheet';
import { LockGate } from './screens/lock/LockGate';
import { CatchRenderErrors } from './screens/trouble/CatchRenderErrors';
import { FaultBanner } from './screens/trouble/FaultBanner';
import { TroubleScreen } from './screens/trouble/TroubleScreen';
import { Covered } from './ui/covered';
import { KeyboardProvider } from './ui/Keyboard';
import { ColorsContext, PALETTES } from './ui/theme';

export function App({ launched }: { launched: Store<Launch> }): ReactElement {
  const launch = useStore(launched);
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <ColorsContext value={colors}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            {launch.kind === 'open' ? (
              <CoreContext value={launch.core}>
                <LockGate>
                  <Journal world={launch.world} />
                </LockGate>
              </CoreContext>
            ) : (
              <TroubleScreen launch={launch} />
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </ColorsContext>
  );
}

function Journal({ world }: { world: World }): ReactElement {
  const locked = useStore(useCore().lock.locked);
  return (
    <Covered value={locked}>
      <FaultBanner world={world} />
      <CatchRenderErrors>
        <Navigation />
        <ConsentSheet />
        <CareSheet />
      </CatchRenderErrors>
    </Covered>
  );
}
