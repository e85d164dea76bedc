import { z } from 'zod';

const MAX_RECEIPT_FIELD_LENGTH = 16_384;
const receiptFieldSchema = z.string().min(1).max(MAX_RECEIPT_FIELD_LENGTH);

export const storeReceiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('google'),
    purchaseData: receiptFieldSchema,
    signature: receiptFieldSchema,
  }),
  z.object({ store: z.literal('apple'), signedTransaction: receiptFieldSchema }),
]);
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

export const verifyResponseSchema = z.object({ productId: z.string(), accessToken: z.string() });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
