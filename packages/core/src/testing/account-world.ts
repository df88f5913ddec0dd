import type { AccountWorld } from '../account/account.ts';

export function testAccountWorld(_shared: object): AccountWorld {
  return {};
}
