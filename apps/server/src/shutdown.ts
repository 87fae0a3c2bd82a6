import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/** Process managers commonly kill a server 30 seconds after asking it to stop. */
const GRACE_MS = 20_000;

/** Node's server closes only when every connection has, so a client could keep it open for ever. */
export function endConnectionsOnClose(app: FastifyInstance): void {
  // Clients open connections ahead of need, and Node counts one as idle only after a request.
  const unused = new Set<Socket>();
  app.server.on('connection', socket => {
    unused.add(socket);
    socket.once('close', () => unused.delete(socket));
  });
  app.server.on('request', ({ socket }) => unused.delete(socket));

  app.addHook('preClose', async () => {
    for (const socket of unused) socket.destroy();
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  });

  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
}
