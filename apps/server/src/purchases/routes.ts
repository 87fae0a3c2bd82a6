import { purchaseRequestSchema } from '@fudemichi/protocol';
import { DAY_MS, MINUTE_MS } from '@fudemichi/study';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { clientOf } from '../limits/client';
import { enforceLimit } from '../limits/rateLimit';
import { recordRefund } from './refunds';
import { collectGoogleRefunds, verifyPurchase } from './verify';

const CHECKS_PER_CLIENT = { name: 'purchase checks per client', max: 60, windowMs: 15 * MINUTE_MS };

const notificationSchema = z.object({ signedPayload: z.string() });

export const purchaseRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const { db, stores } = dependencies;

  app.post('/purchases/verify', { schema: { body: purchaseRequestSchema } }, async request => {
    await enforceLimit(dependencies, CHECKS_PER_CLIENT, clientOf(request));
    return verifyPurchase(dependencies, request.body);
  });

  app.post(
    '/purchases/apple/notifications',
    { schema: { body: notificationSchema } },
    async ({ body }, reply) => {
      if (!stores.apple) throw new ApiError(503, 'not_configured', 'There are no Apple settings.');
      const refund = await stores.apple.refundIn(body.signedPayload);
      if (refund) await recordRefund(db, refund);
      return reply.code(204).send();
    },
  );

  const daily = setInterval(() => collectGoogleRefunds(dependencies), DAY_MS);
  app.addHook('onListen', () => collectGoogleRefunds(dependencies));
  app.addHook('onClose', async () => clearInterval(daily));
};
