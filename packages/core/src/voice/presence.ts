import type { Store } from '../store.ts';

/** True while the app is in front and unlocked: the only time that it may listen or speak. */
export function presence(foreground: Store<boolean>, locked: Store<boolean>): Store<boolean> {
  return {
    get: () => foreground.get() && !locked.get(),
    subscribe(listener) {
      const subscriptions = [foreground.subscribe(listener), locked.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
