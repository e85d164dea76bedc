import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { StoreReceipt } from '@ambavi/contract';
import { describe, expect, it } from 'vitest';

import {
  BUNDLE_ID,
  createGoogleSigner,
  createIdentity,
  type Identity,
  signAppleReceipt,
} from '../testing/storeSigners.ts';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.ts';
import { INTERMEDIATE_AUTHORITY_OID, RECEIPT_SIGNER_OID } from './appleReceipt.ts';
import { createStoreVerifier } from './storeVerifier.ts';

const VALID_RESULT = { status: 'valid', productId: 'product.old-town' };

function expectRejection(reason: string) {
  return { status: 'rejected', reason: expect.stringContaining(reason) };
}

describe('Google Play', () => {
  const signer = createGoogleSigner();
  const { verifyReceipt } = createStoreVerifier({
    bundleId: BUNDLE_ID,
    googlePlayPublicKey: signer.publicKey,
  });

  it('accepts a signed purchase', async () => {
    expect(await verifyReceipt(signer.signReceipt())).toEqual(VALID_RESULT);
  });

  it.each([
    ['another key', createGoogleSigner().signReceipt(), 'signature'],
    ['a malformed signature', { ...signer.signReceipt(), signature: '!' }, 'signature'],
    [
      'edited data',
      { ...signer.signReceipt(), signature: signer.signReceipt({ productId: 'other' }).signature },
      'signature',
    ],
    ['another app', signer.signReceipt({ packageName: 'com.example' }), 'packageName'],
    ['a refunded purchase', signer.signReceipt({ purchaseState: 2 }), 'purchaseState'],
    ['a pending purchase', signer.signReceipt({ purchaseState: 4 }), 'purchaseState'],
    ['no productId', signer.signReceipt({ productId: undefined }), 'not a Google Play purchase'],
  ])('rejects %s', async (_name, receipt, reason) => {
    expect(await verifyReceipt(receipt)).toEqual(expectRejection(reason));
  });

  it('names the variable of a malformed key', () => {
    expect(() => createStoreVerifier({ bundleId: BUNDLE_ID, googlePlayPublicKey: 'x' })).toThrow(
      'GOOGLE_PLAY_PUBLIC_KEY',
    );
  });
});

describe('App Store', async () => {
  const root = await createIdentity('Root', { isCa: true });

  async function createChain(
    issuer: Identity,
    intermediateOptions = {},
    leafOptions = {},
  ): Promise<[Identity, Identity, Identity]> {
    const intermediate = await createIdentity('Intermediate', {
      issuer,
      isCa: true,
      oid: INTERMEDIATE_AUTHORITY_OID,
      ...intermediateOptions,
    });
    const leaf = await createIdentity('Leaf', {
      issuer: intermediate,
      oid: RECEIPT_SIGNER_OID,
      ...leafOptions,
    });
    return [leaf, intermediate, issuer];
  }

  async function verifyReceipt(receipt: StoreReceipt) {
    const appleRootCertificatePath = path.join(await createTemporaryDirectory(), 'root.cer');
    await writeFile(appleRootCertificatePath, Buffer.from(root.certificate.rawData));
    const verifier = createStoreVerifier({ bundleId: BUNDLE_ID, appleRootCertificatePath });
    return verifier.verifyReceipt(receipt);
  }

  const chain = await createChain(root);
  const [leaf, intermediate] = chain;
  const otherChain = await createChain(await createIdentity('Root', { isCa: true }));

  it('accepts a transaction whose certificates have expired since it was signed', async () => {
    expect(await verifyReceipt(await signAppleReceipt(chain))).toEqual(VALID_RESULT);
  });

  it.each<[string, [Identity, ...Identity[]]]>([
    ['another root of the same name', otherChain],
    ['an intermediate of another root', [otherChain[0], otherChain[1], root]],
    ['a leaf of another intermediate', [otherChain[0], intermediate, root]],
    ['an intermediate that is no CA', await createChain(root, { isCa: false })],
    ['an intermediate without its marker', await createChain(root, { oid: undefined })],
    ['a leaf without its marker', await createChain(root, {}, { oid: undefined })],
    ['one certificate', [leaf]],
  ])('rejects a chain with %s', async (_name, wrongChain) => {
    expect(await verifyReceipt(await signAppleReceipt(wrongChain))).toEqual(expectRejection('x5c'));
  });

  it('rejects a signature by another key', async () => {
    const signer = { ...leaf, privateKey: otherChain[0].privateKey };

    const result = await verifyReceipt(await signAppleReceipt([signer, intermediate, root]));

    expect(result).toEqual(expectRejection('signature'));
  });

  it.each([
    [{ bundleId: 'com.example' }, 'bundleId'],
    [{ revocationDate: Date.parse('2024-07-01') }, 'revoked'],
    [{ signedDate: Date.parse('2025-06-01') }, 'signedDate'],
    [{ productId: undefined }, 'not an App Store transaction'],
  ])('rejects a transaction with %o', async (claims, reason) => {
    const result = await verifyReceipt(await signAppleReceipt(chain, claims));

    expect(result).toEqual(expectRejection(reason));
  });

  it('rejects text that is no JWS', async () => {
    const result = await verifyReceipt({ store: 'apple', signedTransaction: 'fake' });

    expect(result).toEqual(expectRejection('x5c'));
  });
});
