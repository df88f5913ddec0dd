import type { LockWorld, Proof } from '@journal/core/lock/lock.ts';

/** The passkey's id, which is not a secret. */
const STORED_ID = 'lock-passkey';
const ES256 = -7;
const RS256 = -257;

const challenge = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

async function available(): Promise<boolean> {
  // A passkey belongs to a host name, so there is none at a numeric address.
  if (!window.PublicKeyCredential || /^[\d.]+$|^\[/.test(location.hostname)) return false;
  return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
}

async function enrol(): Promise<Proof> {
  const name = 'Journal lock';
  const passkey = (await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name: 'Guided Reflection Journal' },
      // Always the same user, so that a new passkey replaces the last.
      user: { id: new TextEncoder().encode(name), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    },
  })) as PublicKeyCredential;
  localStorage.setItem(STORED_ID, JSON.stringify([...new Uint8Array(passkey.rawId)]));
  return 'owner';
}

/** The browser rejects unless the device has verified its owner. */
async function verify(): Promise<Proof> {
  if (!(await available())) return 'no-passcode';
  const stored = localStorage.getItem(STORED_ID);
  if (stored === null) return enrol();
  const id = new Uint8Array(JSON.parse(stored) as number[]);
  await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  });
  return 'owner';
}

export function lockWorld(): LockWorld {
  return {
    method: 'passkey',
    available,
    enrol,
    verify,
    async protect(on) {
      if (!on) localStorage.removeItem(STORED_ID);
    },
  };
}
