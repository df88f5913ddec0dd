import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { Covered } from '../ui/covered';
import { onBack } from '../ui/back';

/** Takes over Back while this screen is in front. */
export function useBack(handle: () => void): void {
  const covered = use(Covered);
  useFocusEffect(
    useCallback(() => {
      // A screen that appears behind the lock would get Back before the lock does.
      if (covered) return undefined;
      return onBack(() => {
        handle();
        return true;
      });
    }, [covered, handle]),
  );
}
