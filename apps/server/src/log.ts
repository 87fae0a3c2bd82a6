import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from './settings';

/**
 * Only the fields named here are written. The defaults would add the client's address, and the
 * `detail` of a PostgreSQL error, which quotes the row: "Key (email)=(…) already exists".
 */
export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  const serializers = {
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
    err: ({ name, message, stack }: Error) => ({ type: name, message, stack }),
  };
  return pino({ level, serializers }, destination);
}
