import { createPrivateKey, KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';

/** A throwaway certificate chain shaped like Apple's: leaf, intermediate and root, with the leaf's key. */
export interface Authority {
  chain: [leaf: string, intermediate: string, root: string];
  key: string;
}

// Apple's library accepts a chain only if it carries these two marks.
const RECEIPT_SIGNING_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const DER_NULL = new Uint8Array([5, 0]);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export async function createAuthority(): Promise<Authority> {
  await import('reflect-metadata');
  const { BasicConstraintsExtension, Extension, X509CertificateGenerator } = await import('@peculiar/x509');

  type Issued = { name: string; keys: CryptoKeyPair; certificate: string };
  async function issue(role: string, isAuthority: boolean, issuer?: Issued, mark?: string): Promise<Issued> {
    const name = `CN=Test store ${role}`;
    const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.create({
      subject: name,
      issuer: issuer?.name ?? name,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(mark ? [new Extension(mark, false, DER_NULL)] : []),
      ],
    });
    return { name, keys, certificate: certificate.toString('base64') };
  }

  const root = await issue('root', true);
  const intermediate = await issue('intermediate', true, root, INTERMEDIATE_MARK);
  const leaf = await issue('receipts', false, intermediate, RECEIPT_SIGNING_MARK);
  return {
    chain: [leaf.certificate, intermediate.certificate, root.certificate],
    key: KeyObject.from(leaf.keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

export function sign({ chain, key }: Authority, payload: JWTPayload): Promise<string> {
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c: chain })
    .sign(createPrivateKey(key));
}
