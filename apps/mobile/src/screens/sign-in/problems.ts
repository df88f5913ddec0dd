import type { SignInProblem } from '@journal/core/account/sign-in.ts';

export const PROBLEMS: Record<SignInProblem, string> = {
  unreachable: "Can't reach sign-in, try later",
  'bad-email': 'That does not look like an email address.',
  'wrong-code': 'That is not the code in the latest email. Check it and try again.',
  expired: 'That code no longer works. Send another email.',
  'rate-limited': 'There have been too many tries for now. Try again in an hour.',
  'apple-rejected': 'Apple could not sign you in. Try again, or use your email.',
};
