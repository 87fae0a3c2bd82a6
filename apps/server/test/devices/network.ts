import type { FastifyInstance, InjectOptions } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { newClientAddress } from '../testServer';

/**
 * What happens to one request. One that is `heldUp` times out, and still reaches the server later.
 * A function runs after the server has answered and before the device hears of it.
 */
export type Fate = 'arrives' | 'lost' | 'replyLost' | 'repeated' | 'heldUp' | (() => unknown);

export interface Network {
  url: string;
  offline: boolean;
  /** Each request takes the first of these. When none is left, requests arrive. */
  fates: Fate[];
  /** Each request that was made, such as "PUT /progress". */
  requests: string[];
  deliverHeldUp(): Promise<void>;
  stop(): void;
}

/** One device's unreliable way to the server, on a free local port. */
export async function startNetwork(app: FastifyInstance): Promise<Network> {
  const remoteAddress = newClientAddress();
  const heldUp: InjectOptions[] = [];

  const relay = createServer(async (incoming, outgoing) => {
    const { method, url = '', headers } = incoming;
    const payload = await buffer(incoming);
    const request = { method, url, headers, payload, remoteAddress } as InjectOptions;
    const fate = network.offline ? 'lost' : (network.fates.shift() ?? 'arrives');
    network.requests.push(`${method} ${url.split('?')[0]}`);

    if (fate === 'heldUp') heldUp.push(request);
    if (fate === 'lost' || fate === 'heldUp') return outgoing.destroy();
    if (fate === 'repeated') await app.inject(request);
    const reply = await app.inject(request);
    if (fate === 'replyLost') return outgoing.destroy();
    if (typeof fate === 'function') await fate();
    return outgoing.writeHead(reply.statusCode, reply.headers).end(reply.rawPayload);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const network: Network = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    offline: false,
    fates: [],
    requests: [],
    async deliverHeldUp() {
      for (const request of heldUp.splice(0)) await app.inject(request);
    },
    stop() {
      relay.close();
      relay.closeAllConnections();
    },
  };
  return network;
}
