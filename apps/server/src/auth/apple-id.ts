import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import * as v from 'valibot';
import { OUTSIDE_TIMEOUT } from '../durations.ts';
import type { AppleSignInSettings } from '../settings/services.ts';
import { identityTokens } from './identity-tokens.ts';

const APPLE = 'https://appleid.apple.com';

/** Apple's side of Sign in with Apple. Every call rejects when Apple cannot be reached. */
export interface AppleId {
  verify(identityToken: string): Promise<{ user: string; nonce: string } | undefined>;
  /** Trades a five-minute authorization code for a token that can be revoked later. */
  exchange(code: string): Promise<string>;
  revoke(token: string): Promise<void>;
}

export function appleId({ teamId, keyId, key }: AppleSignInSettings, appId: string, host = APPLE): AppleId {
  const check = identityTokens(`${host}/auth/keys`, { issuer: APPLE, audience: appId });

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: appId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(key));
    const response = await fetch(host + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: appId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(OUTSIDE_TIMEOUT),
    });
    const reply = await response.text();
    if (!response.ok) throw Object.assign(new Error('Apple refused'), { status: response.status });
    return reply;
  }

  return {
    async verify(identityToken) {
      const claims = await check(identityToken);
      return claims?.sub && typeof claims.nonce === 'string'
        ? { user: claims.sub, nonce: claims.nonce }
        : undefined;
    },
    async exchange(code) {
      const reply = await post('/auth/token', { grant_type: 'authorization_code', code });
      return v.parse(v.object({ refresh_token: v.string() }), JSON.parse(reply)).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
