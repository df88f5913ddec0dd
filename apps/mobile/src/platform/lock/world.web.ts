import type { LockWorld, Proof } from '@journal/core/lock/lock.ts';

/** The passkey's id, which is not a secret. */
const STORED_ID = 'lock-passkey';
const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0b100;

const challenge = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

/** Asking for verification is not enough: a browser passes on an answer that says none took place. */
function proofIn(authenticatorData: ArrayBuffer): Proof {
  return new DataView(authenticatorData).getUint8(FLAGS_BYTE) & USER_VERIFIED ? 'owner' : 'refused';
}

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
  return proofIn((passkey.response as AuthenticatorAttestationResponse).getAuthenticatorData());
}

async function verify(): Promise<Proof> {
  if (!(await available())) return 'no-passcode';
  const stored = localStorage.getItem(STORED_ID);
  if (stored === null) return enrol();
  const id = new Uint8Array(JSON.parse(stored) as number[]);
  const passkey = (await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return proofIn((passkey.response as AuthenticatorAssertionResponse).authenticatorData);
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
