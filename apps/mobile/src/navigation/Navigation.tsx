import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useCore, useStore } from '../core-context';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { EraseScreen } from '../screens/erase/EraseScreen';
import { OlderSessionsScreen } from '../screens/older-sessions/OlderSessionsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReflectScreen } from '../screens/reflect/ReflectScreen';
import { SessionDetailScreen } from '../screens/session-detail/SessionDetailScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { tryOut } from '../try-out/seam';
import { useColors } from '../ui/theme';
import { popOnBack } from '../ui/back';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const SLOW_FADE = { animation: 'fade', gestureEnabled: false } as const;
// A page title ends up in the browser's history, so it never names a screen or a prompt.
const DOCUMENT_TITLE = { enabled: false };

type Stage = 'Disclaimer' | 'Tabs' | 'Timer' | 'Reflect' | 'Summary';

function useStage(): Stage {
  const { settings, practice } = useCore();
  const accepted = useStore(settings, (values) => values.disclaimerAccepted);
  const sitting = useStore(practice.timer.sitting, (value) => value !== null);
  const status = useStore(practice.session, (session) => session?.status);
  if (!accepted) return 'Disclaimer';
  if (sitting || status === 'sitting') return 'Timer';
  if (status === 'reflecting') return 'Reflect';
  return status === 'completed' ? 'Summary' : 'Tabs';
}

export function Navigation(): ReactElement {
  const stage = useStage();
  const { scheme, background } = useColors();
  const container = useNavigationContainerRef<Routes>();
  const theme = { ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background } };

  useEffect(
    () =>
      popOnBack(() => {
        const canGoBack = container.canGoBack();
        if (canGoBack) container.goBack();
        return canGoBack;
      }),
    [container],
  );

  return (
    <NavigationContainer ref={container} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={SLOW_FADE}>
          {stage === 'Disclaimer' && <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />}
          {stage === 'Tabs' && <Stack.Screen name="Tabs" component={Tabs} />}
          {stage === 'Timer' && <Stack.Screen name="Timer" component={TimerScreen} />}
          {stage === 'Reflect' && <Stack.Screen name="Reflect" component={ReflectScreen} />}
          {stage === 'Summary' && <Stack.Screen name="Summary" component={SummaryScreen} />}
        </Stack.Group>
        {/* The key closes these whenever the stage beneath them changes. */}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
          <Stack.Screen name="OlderSessions" getComponent={() => OlderSessionsScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          {tryOut && <Stack.Screen name="Tools" component={tryOut.Screen} />}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
