import { type Connection, FIRST_CURSOR } from '@fudemichi/protocol';
import type { Exposure, Tool } from '@fudemichi/study';
import { setTimeout as sleep } from 'node:timers/promises';
import { startFakeProviders, stopFakeProviders } from './fakeProviders';
import { startTestServer, type TestServer } from './testServer';

const PATIENCE_MS = 30_000;

export async function until(isTrue: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isTrue())) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${isTrue}`);
    await sleep(20);
  }
}

/** The test server with the fake study tools behind it. */
export async function startServerWithFakes() {
  const fakes = await startFakeProviders();
  const server = await startTestServer({ providers: fakes });
  return { ...server, fakes, stop: () => Promise.all([server.stop(), stopFakeProviders(fakes)]) };
}

/** A new account, with what a learner does to connections. */
export async function newLearner(server: TestServer) {
  const user = await server.signIn();

  async function connection(tool: Tool): Promise<Connection> {
    const { connections } = (await user.send('GET', '/connections')).json();
    return connections.find((one: Connection) => one.tool === tool);
  }

  /** Waits until the sync has ended, or has been put off. */
  async function settled(tool: Tool): Promise<Connection> {
    await until(async () => {
      const { state, next_sync } = await connection(tool);
      return state !== 'syncing' || next_sync !== null;
    });
    return connection(tool);
  }

  /** Every page, removed rows too. */
  async function exposures(since = FIRST_CURSOR): Promise<Exposure[]> {
    const page = (await user.send('GET', `/exposures?since=${since}`)).json();
    return page.more ? [...page.exposures, ...(await exposures(page.cursor))] : page.exposures;
  }

  return {
    ...user,
    connection,
    settled,
    exposures,
    async connect(tool: Tool, token: string) {
      await user.send('POST', `/connections/${tool}`, { token });
      return settled(tool);
    },
    async sync(tool: Tool) {
      await user.send('POST', `/connections/${tool}/sync`);
      return settled(tool);
    },
    async upload(tool: Tool, contents: string | Uint8Array, field = 'file') {
      const form = new FormData();
      form.append(field, new Blob([Buffer.from(contents)]), 'export');
      const reply = await fetch(`${server.url}/connections/${tool}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${user.token}` },
        body: form,
      });
      return { status: reply.status, ...JSON.parse(await reply.text()) };
    },
    async exposedIds() {
      const rows = await exposures();
      return rows.flatMap(row => (row.removed ? [] : row.item_id)).sort();
    },
  };
}
