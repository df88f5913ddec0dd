import {
  AccountDeleted,
  AppleSignInRequest,
  MagicLinkRequest,
  NonceReply,
  RedeemRequest,
  SessionReply,
  SignedIn,
  TokenReply,
} from '@journal/core/api/auth.ts';
import { Hono } from 'hono';
import { body, described } from '../http/contract.ts';
import { refuse } from '../http/refusals.ts';
import type { Parts } from '../parts.ts';
import { signInMail } from './mails.ts';

export function authRoutes({ settings, callers, accounts, mailCodes, appleSignIn, limits }: Parts): Hono {
  const app = new Hono();

  app.post(
    '/anonymous',
    described({
      summary: 'Mint a token for someone who is signed out',
      reply: TokenReply,
      refusals: ['rate-limited'],
    }),
    limits.guard('tokens'),
    (c) => c.json({ token: callers.mintAnonymous() } satisfies TokenReply),
  );

  app.post(
    '/magic-link',
    described({
      summary: 'Mail a sign-in link and code',
      refusals: ['invalid', 'rate-limited', 'unavailable'],
    }),
    body(MagicLinkRequest),
    async (c) => {
      // Only a try-out server lacks PUBLIC_URL; in production the Host header never shapes a link.
      const origin = settings.publicUrl ?? new URL(c.req.url).origin;
      const outcome = await mailCodes.send({
        ...c.req.valid('json'),
        purpose: 'sign-in',
        network: limits.networkOf(c),
        // A fragment is never sent to a server, so the secret stays out of proxies' logs.
        write: (code, secret) => signInMail(code, `${origin}/auth/link#${secret}`),
      });
      return outcome === 'sent' ? c.body(null, 204) : refuse(c, outcome);
    },
  );

  app.post(
    '/magic-link/redeem',
    described({
      summary: "Sign in with a mail's link or code; an anonymous caller's purchases are adopted",
      reply: SignedIn,
      token: 'optional',
      refusals: ['invalid', 'wrong-code', 'expired'],
    }),
    body(RedeemRequest),
    async (c) => {
      const { verifier, secret } = c.req.valid('json');
      const proof = await mailCodes.redeem('sign-in', verifier, secret);
      if (typeof proof === 'string') return refuse(c, proof);
      return c.json(
        await accounts.signIn({ method: 'email', hash: proof.emailHash }, await callers.identify(c)),
      );
    },
  );

  app.post(
    '/apple/nonce',
    described({
      summary: 'Issue a single-use nonce for Sign in with Apple',
      reply: NonceReply,
      refusals: ['rate-limited', 'unavailable'],
    }),
    limits.guard('checks'),
    async (c) =>
      appleSignIn
        ? c.json({ nonce: await appleSignIn.issueNonce() } satisfies NonceReply)
        : refuse(c, 'unavailable'),
  );

  app.post(
    '/apple',
    described({
      summary: "Sign in with Apple's identity token; an anonymous caller's purchases are adopted",
      reply: SignedIn,
      token: 'optional',
      refusals: ['invalid', 'apple-rejected', 'rate-limited', 'unavailable'],
    }),
    body(AppleSignInRequest),
    limits.guard('checks'),
    async (c) => {
      const identity = (await appleSignIn?.identify(c.req.valid('json'))) ?? 'unavailable';
      if (typeof identity === 'string') return refuse(c, identity);
      return c.json(await accounts.signIn(identity, await callers.identify(c)));
    },
  );

  app.get(
    '/session',
    described({ summary: 'Say whose token this is', reply: SessionReply, token: 'needed' }),
    callers.needed,
    (c) => c.json({ account: c.var.caller.account } satisfies SessionReply),
  );

  app.post(
    '/signout',
    described({ summary: 'End this session', token: 'needed' }),
    callers.needed,
    async (c) => {
      await callers.endSession(c);
      return c.body(null, 204);
    },
  );

  app.delete(
    '/account',
    described({
      summary: 'Delete the account, its sessions and its purchase records',
      reply: AccountDeleted,
      token: 'needed',
    }),
    callers.needed,
    async (c) => {
      const { id, account } = c.var.caller;
      const { appleToken } = await accounts.remove(id);
      const revoked = appleToken && (await appleSignIn?.revoke(appleToken));
      return c.json({ revokeWithApple: account?.method === 'apple' && !revoked } satisfies AccountDeleted);
    },
  );

  return app;
}
