import 'reflect-metadata';

import { generateKeyPairSync, sign, webcrypto } from 'node:crypto';

import type { StoreReceipt } from '@ambavi/contract';
import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

export const BUNDLE_ID = 'ge.ambavi.app';

type Claims = Record<string, unknown>;

export interface GoogleSigner {
  publicKey: string;
  signReceipt: (claims?: Claims) => Extract<StoreReceipt, { store: 'google' }>;
}

export function createGoogleSigner(): GoogleSigner {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signReceipt(claims) {
      const purchase = { packageName: BUNDLE_ID, productId: 'product.old-town', purchaseState: 0 };
      const purchaseData = JSON.stringify({ ...purchase, ...claims });
      const signature = sign('RSA-SHA1', Buffer.from(purchaseData), privateKey).toString('base64');
      return { store: 'google', purchaseData, signature };
    },
  };
}

export interface Identity {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

/** Issues a certificate that is valid during 2024, self-signed when there is no `issuer`. */
export async function createIdentity(
  name: string,
  { issuer, isCa = false, oid }: { issuer?: Identity; isCa?: boolean; oid?: string },
): Promise<Identity> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2024-01-01'),
    notAfter: new Date('2025-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

/** Signs with the key of `chain[0]`, and lists `chain` in the header. */
export async function signAppleReceipt(
  chain: [Identity, ...Identity[]],
  claims?: Claims,
): Promise<StoreReceipt> {
  const transaction = {
    bundleId: BUNDLE_ID,
    productId: 'product.old-town',
    signedDate: Date.parse('2024-06-01'),
    ...claims,
  };
  const x5c = chain.map(({ certificate }) => certificate.toString('base64'));
  const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(chain[0].privateKey);
  return { store: 'apple', signedTransaction };
}
