import type { AccountWorld } from '../account/world.ts';

export interface TestAccountWorld extends AccountWorld {
  /** Opens the app with this address, and says whether that signed in. */
  openLink(url: string): Promise<boolean>;
}

/** A device with no store and no Apple sign-in, unless they are given. */
export function testAccountWorld(given: Partial<AccountWorld> = {}): TestAccountWorld {
  const world: TestAccountWorld = {
    shop: given.shop ?? null,
    askApple: given.askApple ?? null,
    watchLinks: (open) => void (world.openLink = open),
    openLink: async () => false,
  };
  return world;
}
