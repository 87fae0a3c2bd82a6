import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { fastify } from 'fastify';
import { generateKeyPairSync } from 'node:crypto';
import { APP_ID } from '../../src/purchases/store';

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const ACCESS_TOKEN = 'fake-access-token';

interface FakeGooglePlay {
  /** The text of a service account's key file. */
  keyFile: string;
  /** Sends a request to this fake, whichever of Google's hosts it names. */
  fetch: typeof fetch;
  purchases: Map<string, androidpublisher_v3.Schema$ProductPurchaseV2>;
  /** The tokens of voided purchases. They are listed one to a page. */
  voided: string[];
  /** While set, each request whose path holds `path` gets this reply. With no status, it is cut off. */
  fault: { path: string; status?: number; body?: object } | null;
  stop(): Promise<void>;
}

export function googleError(code: number, reason: string): { status: number; body: object } {
  const errors = [{ domain: 'global', reason, message: reason }];
  return { status: code, body: { error: { code, message: reason, errors } } };
}

function newKeyFile(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return JSON.stringify({
    type: 'service_account',
    client_email: 'verifier@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
}

export async function startFakeGooglePlay(): Promise<FakeGooglePlay> {
  const app = fastify();
  const play: FakeGooglePlay = {
    keyFile: newKeyFile(),
    async fetch(url, init) {
      const { pathname, search } = new URL(String(url));
      if (play.fault && !play.fault.status && pathname.includes(play.fault.path)) {
        // In the words of node-fetch, which Google's library uses.
        throw new Error(`request to ${url} failed, reason: socket hang up`);
      }
      return fetch(`${app.listeningOrigin}${pathname}${search}`, init);
    },
    purchases: new Map(),
    voided: [],
    fault: null,
    stop: () => app.close(),
  };

  app.addContentTypeParser('*', { parseAs: 'string' }, async () => null);
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    const signedIn = url === '/token' || headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    if (!signedIn) await reply.code(401).send(googleError(401, 'authError').body);
    else if (play.fault?.status && url.includes(play.fault.path)) {
      await reply.code(play.fault.status).send(play.fault.body);
    }
  });

  // So short a life makes the library sign in before every call.
  app.post('/token', () => ({ access_token: ACCESS_TOKEN, expires_in: 1, token_type: 'Bearer' }));

  app.get<{ Params: { token: string } }>(
    `${PURCHASES}/productsv2/tokens/:token`,
    ({ params }, reply) => {
      const purchase = play.purchases.get(params.token);
      reply.code(purchase ? 200 : 400).send(purchase ?? googleError(400, 'invalid').body);
    },
  );

  app.post<{ Params: { call: string } }>(
    `${PURCHASES}/products/:product/tokens/:call`,
    ({ params }, reply) => {
      const purchase = play.purchases.get(params.call.replace(':acknowledge', ''));
      if (purchase) purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      reply.code(204).send();
    },
  );

  app.get<{ Querystring: { token?: string } }>(`${PURCHASES}/voidedpurchases`, ({ query }) => {
    const next = Number(query.token ?? 0) + 1;
    return {
      voidedPurchases: play.voided.slice(next - 1, next).map(token => ({ purchaseToken: token })),
      tokenPagination: next < play.voided.length ? { nextPageToken: String(next) } : undefined,
    };
  });

  await app.listen({ host: '127.0.0.1', port: 0 });
  return play;
}
