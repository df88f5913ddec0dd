import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { OUTSIDE_TIMEOUT } from '../durations.ts';

const BAD_TOKEN = /^ERR_(JWT_|JWS_|JOSE_ALG_|JOSE_NOT_SUPPORTED|JWKS_NO_MATCHING|JWKS_MULTIPLE)/;

/** Checks tokens from Apple or Google. Gives undefined for a bad one, and rejects when the keys cannot be had. */
export function identityTokens(
  keysUrl: string,
  expected: { issuer: string | string[]; audience: string },
): (token: string) => Promise<JWTPayload | undefined> {
  const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: OUTSIDE_TIMEOUT });
  return async (token) => {
    try {
      return (await jwtVerify(token, keys, { ...expected, algorithms: ['RS256'], requiredClaims: ['exp'] }))
        .payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && BAD_TOKEN.test(error.code)) return undefined;
      throw error;
    }
  };
}
