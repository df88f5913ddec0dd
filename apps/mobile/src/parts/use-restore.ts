import { RESTORE_MESSAGES } from '@journal/core/account/messages.ts';
import { useCore } from '../core-context';
import { useAppNavigation } from '../navigation/routes';

/** Restore, by way of sign-in when that is needed. Gives what to tell the person. */
export function useRestore(): () => Promise<string | null> {
  const { account } = useCore();
  const navigation = useAppNavigation();
  return async () => {
    const outcome = await account.restore();
    if (outcome === 'sign-in') navigation.navigate('SignIn', { thenRestore: true });
    return RESTORE_MESSAGES[outcome];
  };
}
