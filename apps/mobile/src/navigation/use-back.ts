import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onBack } from './back';

/** Takes over Back while this screen is in front. */
export function useBack(handle: () => void): void {
  useFocusEffect(
    useCallback(
      () =>
        onBack(() => {
          handle();
          return true;
        }),
      [handle],
    ),
  );
}
