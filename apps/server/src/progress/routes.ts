import { type PullReply, pushRequestSchema, sinceQuerySchema } from '@fudemichi/protocol';
import { timestamp } from '@fudemichi/study';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Dependencies } from '../dependencies';
import { acceptPush } from './push';
import { readChanges } from './rows';

/** A full page of the largest rows, sessions of 30 words, takes about half of this. */
const PUSH_LIMIT_BYTES = 8 * 1024 * 1024;

export const progressRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const { db, now } = dependencies;

  app.get(
    '/progress',
    { schema: { querystring: sinceQuerySchema } },
    async ({ accountId, query }): Promise<PullReply> => ({
      ...(await readChanges(db, accountId, query.since)),
      server_time: timestamp(now()),
    }),
  );

  app.put(
    '/progress',
    { schema: { body: pushRequestSchema }, bodyLimit: PUSH_LIMIT_BYTES },
    ({ accountId, body }) => acceptPush(dependencies, accountId, body),
  );
};
