import type { Account, SignedIn } from '@journal/core/api/auth.ts';
import type { Database } from '../database/schema.ts';
import { randomToken, type Keys } from '../keys.ts';
import type { Caller, Callers } from './callers.ts';

export interface Identity {
  method: Account['method'];
  /** A keyed hash of the email address, or of Apple's id for the person. */
  hash: string;
  appleToken?: string | undefined;
}

export interface Accounts {
  /** Makes the account if it is new. What an anonymous `caller` bought becomes the account's. */
  signIn(identity: Identity, caller: Caller | undefined): Promise<SignedIn>;
  /** Deletes an account or an anonymous id with all that is tied to it. Returns Apple's token, to be revoked. */
  remove(id: string): Promise<{ appleToken: string | undefined }>;
  removeByIdentity(hash: string): Promise<void>;
}

export function accounts(db: Database, keys: Keys, callers: Callers): Accounts {
  const remove: Accounts['remove'] = (id) =>
    db.transaction().execute(async (transaction) => {
      const account = await transaction
        .deleteFrom('accounts')
        .where('id', '=', id)
        .returning('apple_token')
        .executeTakeFirst();
      await transaction.deleteFrom('subscriptions').where('owner', '=', id).execute();
      return { appleToken: account?.apple_token ? keys.unseal(account.apple_token) : undefined };
    });

  return {
    signIn: ({ method, hash, appleToken }, caller) =>
      db.transaction().execute(async (transaction) => {
        const latest = { method, ...(appleToken && { apple_token: keys.seal(appleToken) }) };
        const { id } = await transaction
          .insertInto('accounts')
          .values({ id: randomToken(16), identity_hash: hash, ...latest })
          .onConflict((conflict) => conflict.column('identity_hash').doUpdateSet(latest))
          .returning('id')
          .executeTakeFirstOrThrow();
        if (caller && !caller.account) {
          await transaction
            .updateTable('subscriptions')
            .set({ owner: id })
            .where('owner', '=', caller.id)
            .execute();
        }
        return { token: await callers.startSession(transaction, id), account: { id, method } };
      }),
    remove,
    async removeByIdentity(hash) {
      const account = await db
        .selectFrom('accounts')
        .select('id')
        .where('identity_hash', '=', hash)
        .executeTakeFirst();
      if (account) await remove(account.id);
    },
  };
}
