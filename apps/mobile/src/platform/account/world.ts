import type { AccountWorld } from '@journal/core/account/account.ts';

export function accountWorld(): AccountWorld {
  return {} as AccountWorld;
}
