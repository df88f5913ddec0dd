import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_MINUTES = 15;

const text = (min: number, max: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.minLength(min), v.maxLength(max));

/** Stops at the first failed check, so that the pattern never runs on a long input. */
export const Email = v.config(v.pipe(v.string(), v.trim(), v.toLowerCase(), v.maxLength(254), v.rfcEmail()), {
  abortPipeEarly: true,
});

export const TokenReply = v.object({ token: v.string() });
export type TokenReply = v.InferOutput<typeof TokenReply>;

export const Account = v.object({ id: v.string(), method: v.picklist(['email', 'apple']) });
export type Account = v.InferOutput<typeof Account>;

export const SignedIn = v.object({ token: v.string(), account: Account });
export type SignedIn = v.InferOutput<typeof SignedIn>;

/** `account` is null for an anonymous token. */
export const SessionReply = v.object({ account: v.nullable(Account) });
export type SessionReply = v.InferOutput<typeof SessionReply>;

export const MagicLinkRequest = v.object({
  email: Email,
  /** SHA-256, in lower-case hex, of a random verifier that the app keeps. Only its holder can use the mail. */
  challenge: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});
export type MagicLinkRequest = v.InferOutput<typeof MagicLinkRequest>;

export const RedeemRequest = v.object({
  verifier: text(32, 128),
  /** The secret from the link, or the typed code. Spaces are ignored. */
  secret: text(1, 128),
});
export type RedeemRequest = v.InferOutput<typeof RedeemRequest>;

export const NonceReply = v.object({ nonce: v.string() });
export type NonceReply = v.InferOutput<typeof NonceReply>;

export const AppleSignInRequest = v.object({
  /** Must carry a nonce from `POST /auth/apple/nonce`. */
  identityToken: text(1, 4096),
  /** Exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: v.nullish(text(1, 512)),
});
export type AppleSignInRequest = v.InferOutput<typeof AppleSignInRequest>;

export const AccountDeleted = v.object({
  /** True when Apple's token could not be revoked, so the person should remove the app in their Apple Account. */
  revokeWithApple: v.boolean(),
});
export type AccountDeleted = v.InferOutput<typeof AccountDeleted>;
