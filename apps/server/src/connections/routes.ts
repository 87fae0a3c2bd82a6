import { fastifyMultipart } from '@fastify/multipart';
import {
  type Connection,
  type ConnectionReply,
  connectRequestSchema,
  disconnectQuerySchema,
  sinceQuerySchema,
  TOOL_NAMES,
} from '@fudemichi/protocol';
import { HOUR_MS, toolSchema } from '@fudemichi/study';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { enforceLimit } from '../limits/rateLimit';
import { readChanges } from '../progress/rows';
import { latestToolExposures } from '../progress/toolExposures';
import { connectFile, connectToken, disconnect, requestSync } from './connections';
import { type ConnectionKey, listConnections } from './rows';
import { runSync } from './sync';
import { TOOLS } from './tools';
import { withUpload } from './upload';

const CONNECTS_PER_ACCOUNT = { name: 'connects per account', max: 30, windowMs: HOUR_MS };
const EXPOSURES_IN_A_REPLY = 50;

const params = z.object({ tool: toolSchema });

type ToolRequest = FastifyRequest & { params: z.infer<typeof params> };

function keyOf(request: ToolRequest): ConnectionKey {
  return { account_id: request.accountId, tool: request.params.tool };
}

/** The body is a multipart file or JSON with a token, so no one schema can stand on the route. */
function connect(dependencies: Dependencies, request: ToolRequest): Promise<Connection> {
  const key = keyOf(request);
  if (request.isMultipart()) {
    if (TOOLS[key.tool].readFile) {
      return withUpload(request, path => connectFile(dependencies, key, path));
    }
    throw new ApiError(
      400,
      'needs_token',
      `${TOOL_NAMES[key.tool]} is connected with a token, not a file.`,
    );
  }
  const body = connectRequestSchema.safeParse(request.body);
  if (body.success) return connectToken(dependencies, key, body.data.token);
  throw new ApiError(400, 'bad_request', body.error.issues[0].message);
}

export const connectionRoutes: FastifyPluginAsyncZod<Dependencies> = async (app, dependencies) => {
  const { db, syncQueue } = dependencies;
  await app.register(fastifyMultipart);
  app.addHook('onReady', () => syncQueue.work(job => runSync(dependencies, job)));

  async function replyTo(
    { accountId }: ToolRequest,
    connection: Connection,
  ): Promise<ConnectionReply> {
    return {
      connection,
      exposures: await latestToolExposures(db, accountId, connection.tool, EXPOSURES_IN_A_REPLY),
    };
  }

  app.get('/connections', async ({ accountId }) => ({
    connections: await listConnections(db, accountId),
  }));

  app.post('/connections/:tool', { schema: { params } }, async request => {
    await enforceLimit(dependencies, CONNECTS_PER_ACCOUNT, request.accountId);
    return replyTo(request, await connect(dependencies, request));
  });

  app.post('/connections/:tool/sync', { schema: { params } }, async request =>
    replyTo(request, await requestSync(dependencies, keyOf(request))),
  );

  app.delete(
    '/connections/:tool',
    { schema: { params, querystring: disconnectQuerySchema } },
    async request =>
      replyTo(request, await disconnect(dependencies, keyOf(request), request.query)),
  );

  app.get(
    '/exposures',
    { schema: { querystring: sinceQuerySchema } },
    async ({ accountId, query }) => {
      const { exposures, cursor, more } = await readChanges(db, accountId, query.since, [
        'exposures',
      ]);
      return { exposures, cursor, more };
    },
  );
};
