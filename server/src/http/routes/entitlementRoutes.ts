import { storeReceiptSchema, verifyResponseSchema } from '@ambavi/contract';

import { ERROR_RESPONSES, HttpError } from '../errors.ts';
import type { RoutePlugin } from './routeContext.ts';

export const registerEntitlementRoutes: RoutePlugin = async (app, context) => {
  app.post(
    '/entitlements/verify',
    {
      schema: {
        summary: "Exchanges a store receipt for a token that opens one tour's audio",
        body: storeReceiptSchema,
        response: { 200: verifyResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body: receipt }, reply) => {
      const result = await context.verifier.verifyReceipt(receipt);
      if (result.status === 'store_not_configured') {
        throw new HttpError(503, result.status, `Store "${receipt.store}" is not configured`);
      }
      if (result.status === 'rejected') throw new HttpError(403, 'invalid_receipt', result.reason);

      const { productId } = result;
      const tourId = (await context.readSnapshot()).tourIdByProductId.get(productId);
      if (!tourId) throw new HttpError(403, 'unknown_product', 'No tour has this productId');
      reply.header('cache-control', 'no-store');
      return { productId, accessToken: await context.accessTokens.issueToken(tourId) };
    },
  );
};
