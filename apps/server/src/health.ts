import type { FastifyPluginAsync } from 'fastify';
import { sql } from 'kysely';
import type { Dependencies } from './dependencies';
import { ApiError } from './errors';

export const healthRoutes: FastifyPluginAsync<Dependencies> = async (app, { db }) => {
  app.get('/health', { logLevel: 'silent' }, async () => {
    try {
      await sql`select 1`.execute(db);
    } catch {
      throw new ApiError(503, 'database_unavailable', 'The database does not answer.');
    }
    return { status: 'ok' };
  });
};
