import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Today: undefined; Archive: undefined; Settings: undefined };

export type Routes = {
  // Which of these five exists follows from the practice's state. Nothing navigates between them.
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Timer: undefined;
  Reflect: undefined;
  Summary: undefined;

  SessionDetail: { id: string };
  OlderSessions: undefined;
  Backup: undefined;
  Erase: undefined;
  Tools: undefined;
  Paywall: undefined;
  SignIn: { thenRestore?: boolean } | undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
