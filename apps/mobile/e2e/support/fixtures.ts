import { test as base } from '@playwright/test';
import { startFakeProviders, stopFakeProviders } from '../../../server/test/fakeProviders';
import { startTestServer } from '../../../server/test/testServer';
import { servePreview } from './servePreview';

/** Gives each test the built preview, with the real server behind it. */
export const test = base.extend({
  providers: [
    // Playwright reads a fixture's needs from this pattern, and this one has none.
    async ({}, provide) => {
      const providers = await startFakeProviders();
      await provide(providers);
      await stopFakeProviders(providers);
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ providers }, provide) => {
      const server = await startTestServer({ providers });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  site: [
    async ({ server }, provide) => {
      const site = await servePreview(server.url);
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
});

export { expect } from '@playwright/test';
