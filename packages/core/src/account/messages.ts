import { SIGN_IN_CODE_LENGTH } from '../api/auth.ts';
import type { Deletion } from './account.ts';
import type { BuyOutcome, RestoreOutcome } from './purchases.ts';
import type { SignInProblem } from './sign-in.ts';

export const SIGN_IN_MESSAGES: Record<SignInProblem, string> = {
  unreachable: "Can't reach sign-in, try later",
  'bad-address': 'That does not look like an email address.',
  'incomplete-code': `The code has ${SIGN_IN_CODE_LENGTH} digits.`,
  'wrong-code': 'That code does not match. Check it against the newest email.',
  expired: 'That link or code no longer works. Ask for a new email.',
  'asked-elsewhere': 'That link works only where you asked for it. Type the code from the email there.',
  'rate-limited': 'There have been many tries in a short time. Try again in an hour.',
  'apple-rejected': 'Apple could not confirm the sign-in. Try again, or use your email.',
};

/** Null where nothing needs saying. */
export const BUY_MESSAGES: Record<BuyOutcome, string | null> = {
  premium: null,
  cancelled: null,
  pending: 'Your purchase is waiting for approval or payment. Premium begins when it goes through.',
  failed: 'The store could not complete the purchase. Try again in a moment.',
  unverified:
    'Your purchase went through, but could not be confirmed yet. There is no need to buy again: the app will try each time you open it.',
  rejected:
    'This purchase could not be verified. If you were charged, try Restore, or ask the store for a refund.',
  ended: 'That subscription has ended. Choose Buy to begin a new one.',
  'already-owned': 'You already have this subscription. Choose Restore to use it here.',
  'owned-elsewhere': 'This subscription belongs to another account. Choose Restore to bring it here.',
};

export const RESTORE_MESSAGES = {
  restored: 'Premium restored',
  nothing: 'No active subscription found',
  unreachable: 'Your purchases could not be checked just now. Try again later.',
  cancelled: null,
  'sign-in': null,
} satisfies Record<RestoreOutcome, string | null>;

export const DELETION_MESSAGES: Record<Deletion, string> = {
  deleted: 'Your account is deleted. Your journal is still here.',
  'revoke-with-apple':
    'Your account is deleted. To finish, remove this app under Sign in with Apple in your Apple Account settings.',
  'signed-out': 'You had been signed out, so nothing was deleted. Sign in again to delete the account.',
  unreachable: 'The server could not be reached, so your account is not deleted yet. Try again later.',
};
