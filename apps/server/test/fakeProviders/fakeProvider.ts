import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Provider } from '../../src/connections/tools/providerClient';

/** One learner at a fake tool. A test changes any of it between syncs. */
export interface FakeAccount<Data> {
  token: string;
  data: Data;
  /** The address of every request made with this token. */
  calls: string[];
  delayMs: number;
  /** Gives the status to fail a request with, such as 401 or 429, or nothing to let it through. */
  failWith(url: string): number | undefined;
  /** Sent in place of the tool's own error, as by a firewall in front of it. */
  errorPage?: string;
}

export interface FakeProvider<Data> extends Provider {
  open(data: Data, options?: Partial<FakeAccount<Data>>): FakeAccount<Data>;
  stop(): Promise<void>;
}

/** How one tool speaks. */
export interface Dialect<Data> {
  prefix: string;
  tokenOf?(request: FastifyRequest): string | undefined;
  refusedWith?: number;
  errorBody(status: number): object;
  routes(app: FastifyInstance, accountOf: (request: FastifyRequest) => FakeAccount<Data>): void;
}

export function queryOf(request: FastifyRequest) {
  return request.query as Record<string, string | undefined>;
}

/** Pages count from 1. */
export function pageOf<Row>(rows: Row[], page: number, size: number) {
  return {
    rows: rows.slice((page - 1) * size, page * size),
    pages: Math.max(1, Math.ceil(rows.length / size)),
  };
}

const bearerToken = (request: FastifyRequest) =>
  request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];

/** Each fake has a port of its own, as each real tool has an origin of its own. */
export async function startFakeProvider<Data>(dialect: Dialect<Data>): Promise<FakeProvider<Data>> {
  const { prefix, tokenOf = bearerToken, refusedWith = 401, errorBody, routes } = dialect;
  const accounts = new Map<string | undefined, FakeAccount<Data>>();
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) => {
    const account = accounts.get(tokenOf(request));
    account?.calls.push(request.url);
    await sleep(account?.delayMs);
    const status = account ? account.failWith(request.url) : refusedWith;
    if (status) await reply.code(status).send(account?.errorPage ?? errorBody(status));
  });
  app.register(async scope => routes(scope, request => accounts.get(tokenOf(request))!), {
    prefix,
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: `${origin}${prefix}/`,
    pauseMs: 0,
    timeoutMs: 10_000,
    open(data, options) {
      const account = {
        token: randomUUID(),
        data,
        calls: [],
        delayMs: 0,
        failWith: () => undefined,
        ...options,
      };
      accounts.set(account.token, account);
      return account;
    },
    stop: () => app.close(),
  };
}
