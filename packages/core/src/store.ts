/** A snapshot that changes over time, in the shape that `useSyncExternalStore` reads. */
export interface Store<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface WritableStore<Value> extends Store<Value> {
  set(value: Value): void;
}

export interface Signal<Event> {
  subscribe(listener: (event: Event) => void): () => void;
}

export function createSignal<Event = void>(): Signal<Event> & { emit(event: Event): void } {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) {
        try {
          listener(event);
        } catch (error) {
          // Still reported, but a fault in one feature must not keep a saved change from the others.
          void Promise.reject(error);
        }
      }
    },
  };
}

export function createStore<Value>(initial: Value): WritableStore<Value> {
  const changed = createSignal();
  let current = initial;
  return {
    get: () => current,
    subscribe: changed.subscribe,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      changed.emit();
    },
  };
}
