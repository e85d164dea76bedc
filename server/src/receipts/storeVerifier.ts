import { createPublicKey, type KeyObject, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { StoreConfig } from '../config.ts';
import { verifyAppleReceipt } from './appleReceipt.ts';
import { verifyGoogleReceipt } from './googleReceipt.ts';
import type { ReceiptVerifier } from './receiptVerifier.ts';

function parseGooglePublicKey(base64Key: string): KeyObject {
  try {
    const key = createPublicKey({
      key: Buffer.from(base64Key, 'base64'),
      format: 'der',
      type: 'spki',
    });
    if (key.asymmetricKeyType !== 'rsa') throw new Error(`key type is ${key.asymmetricKeyType}`);
    return key;
  } catch (cause) {
    throw new Error('GOOGLE_PLAY_PUBLIC_KEY is not the base64 RSA key from the Play Console', {
      cause,
    });
  }
}

function readAppleRoot(certificatePath: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(certificatePath));
  } catch (cause) {
    throw new Error(
      `APPLE_ROOT_CERTIFICATE_PATH: ${certificatePath} is not a readable DER or PEM certificate`,
      { cause },
    );
  }
}

/** Checks signatures locally, so it cannot see a refund made after the receipt was issued. */
export function createStoreVerifier(config: StoreConfig): ReceiptVerifier {
  const { bundleId, googlePlayPublicKey, appleRootCertificatePath } = config;
  const googleKey = googlePlayPublicKey && parseGooglePublicKey(googlePlayPublicKey);
  const appleRoot = appleRootCertificatePath && readAppleRoot(appleRootCertificatePath);
  return {
    async verifyReceipt(receipt) {
      if (receipt.store === 'google' && googleKey) {
        return verifyGoogleReceipt(receipt, googleKey, bundleId);
      }
      if (receipt.store === 'apple' && appleRoot) {
        return verifyAppleReceipt(receipt.signedTransaction, appleRoot, bundleId);
      }
      return { status: 'store_not_configured' };
    },
  };
}
