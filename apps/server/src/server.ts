import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { requireSignIn } from './accounts/guard';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { connectionRoutes } from './connections/routes';
import {
  closeDependencies,
  type Dependencies,
  openDependencies,
  type Surroundings,
} from './dependencies';
import { ApiError, replyWithError } from './errors';
import { healthRoutes } from './health';
import { progressRoutes } from './progress/routes';
import { purchaseRoutes } from './purchases/routes';
import type { Settings } from './settings';
import { endConnectionsOnClose } from './shutdown';

/** A route that takes more says so itself. */
const BODY_LIMIT_BYTES = 64 * 1024;

/** Many HTTP clients name JSON on every request, even on one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

function buildServer(dependencies: Dependencies): FastifyInstance {
  const log: FastifyBaseLogger = dependencies.log;
  const app = fastify({
    loggerInstance: log,
    trustProxy: dependencies.settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: replyWithError,
  });
  acceptEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });
  app.addHook('onSend', async (_request, reply) => {
    // A phone would otherwise keep a learner's rows in its HTTP cache, out of reach of a deletion.
    reply.header('cache-control', 'no-store');
  });
  endConnectionsOnClose(app);
  app.addHook('onClose', () => closeDependencies(dependencies));

  app.register(healthRoutes, dependencies);
  app.register(signInRoutes, dependencies);
  app.register(purchaseRoutes, dependencies);
  app.register(async signedIn => {
    requireSignIn(signedIn, dependencies.db);
    signedIn.register(accountRoutes, dependencies);
    signedIn.register(progressRoutes, dependencies);
    signedIn.register(connectionRoutes, dependencies);
  });
  return app;
}

/** Brings the database up to date and listens. Closing the server closes all that it opened. */
export async function startServer(
  settings: Settings,
  surroundings: Surroundings = {},
): Promise<FastifyInstance> {
  const app = buildServer(await openDependencies(settings, surroundings));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return app;
}
