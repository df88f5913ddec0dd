import type { RestoreResult } from '@journal/core/account/purchases.ts';
import { useCallback, useState } from 'react';
import { useCore } from '../core-context';
import { useAppNavigation } from '../navigation/routes';

const MESSAGES: Record<RestoreResult | 'working', string | null> = {
  working: 'Looking for your subscription.',
  restored: 'Premium restored',
  none: 'No active subscription found',
  unreachable: 'The store or the server could not be reached, so nothing was checked. Try later.',
  'needs-sign-in': null,
};

/** Restore, and what to say of it. Someone who is signed out is taken to sign in first. */
export function useRestore(): { restore(): Promise<void>; working: boolean; message: string | null } {
  const { purchases } = useCore().account;
  const navigation = useAppNavigation();
  const [state, setState] = useState<keyof typeof MESSAGES | null>(null);
  const restore = useCallback(async () => {
    setState('working');
    const result = await purchases.restore();
    setState(result);
    if (result === 'needs-sign-in') navigation.navigate('SignIn', { thenRestore: true });
  }, [purchases, navigation]);
  return { restore, working: state === 'working', message: state && MESSAGES[state] };
}
