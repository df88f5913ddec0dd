import * as v from 'valibot';
import type { Api } from '../api/client.ts';
import type { Settings } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import { planFor, type Plan } from './plan.ts';

export type AccountWorld = object;

export interface Account {
  readonly plan: Store<Plan>;
  /** Adds the account's token, or an anonymous one. */
  authorizedApi: Api;
  erase(): Promise<void>;
}

export async function openAccount(
  parts: { api: Api; settings: Settings },
  _world: AccountWorld,
): Promise<Account> {
  const { api, settings } = parts;
  const plan = createStore(planFor(settings.get().entitlement?.premium ?? false));
  settings.subscribe(() => plan.set(planFor(settings.get().entitlement?.premium ?? false)));
  return {
    plan,
    async authorizedApi(call) {
      const minted = await api({
        method: 'POST',
        path: '/auth/anonymous',
        reply: v.object({ token: v.string() }),
      });
      return minted.kind === 'ok' ? api({ ...call, token: minted.value.token }) : minted;
    },
    erase: async () => undefined,
  };
}
