import { codeRequestSchema, signInRequestSchema } from '@fudemichi/protocol';
import { MINUTE_MS } from '@fudemichi/study';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { clientOf } from '../limits/client';
import { enforceLimit } from '../limits/rateLimit';
import { deleteAccount, mailCode, signIn } from './accounts';
import { bearerTokenOf } from './guard';
import { revokeToken } from './tokens';

const CODES_PER_ADDRESS = { name: 'codes per address', max: 5, windowMs: 15 * MINUTE_MS };
// A whole class may sign in from one school's network.
const CODES_PER_CLIENT = { name: 'codes per client', max: 60, windowMs: 15 * MINUTE_MS };
const GUESSES_PER_CLIENT = { name: 'guesses per client', max: 120, windowMs: 15 * MINUTE_MS };

export const signInRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.post('/auth/request', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    await enforceLimit(dependencies, CODES_PER_CLIENT, clientOf(request));
    await enforceLimit(dependencies, CODES_PER_ADDRESS, request.body.email);
    await mailCode(dependencies, request.body.email);
    return reply.code(204).send();
  });

  app.post('/auth/verify', { schema: { body: signInRequestSchema } }, async request => {
    await enforceLimit(dependencies, GUESSES_PER_CLIENT, clientOf(request));
    return signIn(dependencies, request.body);
  });
};

export const accountRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  app.post('/auth/sign-out', async (request, reply) => {
    await revokeToken(dependencies.db, bearerTokenOf(request));
    return reply.code(204).send();
  });

  app.delete('/me', async (request, reply) => {
    await deleteAccount(dependencies, request.accountId);
    return reply.code(204).send();
  });
};
