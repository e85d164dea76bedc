import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { parseSignedPayload } from './parseSignedPayload.ts';
import { type ReceiptResult, rejectReceipt } from './receiptVerifier.ts';

// Apple's root also certifies developers' keys; only these extensions mark the App Store's own.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const certificateChainSchema = z.tuple([z.string(), z.string(), z.string()]);

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/** Returns the leaf and the intermediate if they lead to `root`. The header's root is not trusted. */
function findTrustedChain(
  signedTransaction: string,
  root: X509Certificate,
): [X509Certificate, X509Certificate] | undefined {
  try {
    const x5c = certificateChainSchema.parse(decodeProtectedHeader(signedTransaction).x5c);
    const leaf = new X509Certificate(Buffer.from(x5c[0], 'base64'));
    const intermediate = new X509Certificate(Buffer.from(x5c[1], 'base64'));
    const isTrusted =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID) &&
      hasExtension(leaf, RECEIPT_SIGNER_OID);
    return isTrusted ? [leaf, intermediate] : undefined;
  } catch {
    return undefined;
  }
}

export async function verifyAppleReceipt(
  signedTransaction: string,
  root: X509Certificate,
  bundleId: string,
): Promise<ReceiptResult> {
  const chain = findTrustedChain(signedTransaction, root);
  if (!chain) return rejectReceipt('x5c is not an App Store chain under the configured root');

  const verified = await compactVerify(signedTransaction, chain[0].publicKey, {
    algorithms: ['ES256'],
  }).catch(() => undefined);
  if (!verified) return rejectReceipt('signature does not match signedTransaction');

  const transaction = parseSignedPayload(
    transactionSchema,
    new TextDecoder().decode(verified.payload),
  );
  if (!transaction) return rejectReceipt('signedTransaction is not an App Store transaction');
  // A purchase outlives the certificate that signed it, so validity is checked at signing time.
  if (![...chain, root].every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    return rejectReceipt('a certificate in x5c was not valid at signedDate');
  }
  if (transaction.bundleId !== bundleId) return rejectReceipt(`bundleId is not ${bundleId}`);
  if (transaction.revocationDate !== undefined) return rejectReceipt('the purchase was revoked');
  return { status: 'valid', productId: transaction.productId };
}
