import { openCore, type Core, type World } from '@journal/core/core.ts';
import { StorageError, type StorageFault } from '@journal/core/storage/database.ts';
import { createStore, type Store } from '@journal/core/store.ts';
import { tryOut } from './try-out/seam';
import { loadFonts } from './ui/fonts';

export type Launch =
  | { kind: 'opening' }
  | { kind: 'elsewhere' | 'newer' | 'full' | 'unavailable' }
  | { kind: 'fault'; fault: StorageFault; world: World }
  | { kind: 'open'; core: Core; world: World };

export function launch(openWorld: (onOpenElsewhere: () => void) => Promise<World>): Store<Launch> {
  const state = createStore<Launch>({ kind: 'opening' });

  async function open(): Promise<Launch> {
    const real = await openWorld(() => state.set({ kind: 'elsewhere' }));
    const world = tryOut?.adapt(real) ?? real;
    try {
      const opened = await openCore(world);
      return opened.kind === 'newer' ? opened : { ...opened, world };
    } catch {
      // Rows that SQLite can read but the app cannot: offer the same rescue as for a damaged file.
      return { kind: 'fault', fault: 'damaged', world };
    }
  }

  Promise.all([open(), loadFonts()]).then(
    ([opened]) => state.set(opened),
    (error: unknown) =>
      state.set({ kind: error instanceof StorageError && error.fault === 'full' ? 'full' : 'unavailable' }),
  );
  return state;
}
