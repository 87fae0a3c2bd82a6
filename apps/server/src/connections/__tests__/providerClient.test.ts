import { z } from 'zod';
import {
  type FakeProviders,
  startFakeProviders,
  stopFakeProviders,
} from '../../../test/fakeProviders';
import { type Provider, providerClient } from '../tools/providerClient';
import { wanikani } from '../tools/wanikani';

let fakes: FakeProviders;
beforeAll(async () => {
  fakes = await startFakeProviders();
});
afterAll(() => stopFakeProviders(fakes));

const clientFor = ({ token }: { token: string }, changes?: Partial<Provider>) =>
  providerClient({ ...fakes.wanikani, ...changes }, wanikani.api!.headers(token));

test.each([
  [401, 'refused'],
  [403, 'refused'],
  [429, 'busy'],
  [503, 'unreachable'],
  [404, 'changed'],
  [302, 'changed'],
])('a %i means that the tool is %s', async (status, trouble) => {
  const client = clientFor(fakes.wanikani.open({ items: [] }, { failWith: () => status }));
  await expect(client.get('user', z.unknown())).rejects.toMatchObject({ trouble });
});

test.each(['<h1>Access denied</h1>', '{"message":"Forbidden"}', ''])(
  'a 403 with %j, which is not the tool’s own error, does not blame the token',
  async errorPage => {
    const client = clientFor(
      fakes.wanikani.open({ items: [] }, { failWith: () => 403, errorPage }),
    );
    await expect(client.get('user', z.unknown())).rejects.toMatchObject({ trouble: 'unreachable' });
  },
);

test('a reply of another shape is never taken for an empty one', async () => {
  const client = clientFor(fakes.wanikani.open({ items: [] }));
  await expect(client.get('user', z.array(z.unknown()))).rejects.toMatchObject({
    trouble: 'changed',
  });
});

test('a call that takes too long is given up', async () => {
  const client = clientFor(fakes.wanikani.open({ items: [] }, { delayMs: 500 }), { timeoutMs: 20 });
  await expect(client.get('user', z.unknown())).rejects.toMatchObject({ trouble: 'unreachable' });
});

test('the token does not follow a next page to another origin', async () => {
  const account = fakes.wanikani.open({ items: [], nextUrl: `${fakes.renshuu.url}profile` });
  const elsewhere = fakes.renshuu.open({ terms: [] }, { token: account.token });
  await expect(wanikani.api!.sync(clientFor(account), null, 0)).rejects.toMatchObject({
    trouble: 'changed',
  });
  expect(elsewhere.calls).toEqual([]);
});

test('a next page that repeats ends the sync', async () => {
  const account = fakes.wanikani.open({ items: [], nextUrl: `${fakes.wanikani.url}subjects` });
  await expect(wanikani.api!.sync(clientFor(account), null, 0)).rejects.toMatchObject({
    trouble: 'changed',
  });
  expect(account.calls).toHaveLength(3);
});
