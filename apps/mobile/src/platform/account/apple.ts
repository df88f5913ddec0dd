import type { AccountWorld } from '@journal/core/account/ports.ts';

export const appleSignIn: AccountWorld['appleSignIn'] = null;
