/** Built from each tool's reference. They show that our code copes, not that the tool answers so. */
import { bunproDialect } from './bunpro';
import { startFakeProvider } from './fakeProvider';
import { jpdbDialect } from './jpdb';
import { renshuuDialect } from './renshuu';
import { wanikaniDialect } from './wanikani';

/** The result can be handed to the server as its `providers`. */
export async function startFakeProviders() {
  return {
    wanikani: await startFakeProvider(wanikaniDialect),
    bunpro: await startFakeProvider(bunproDialect),
    jpdb: await startFakeProvider(jpdbDialect),
    renshuu: await startFakeProvider(renshuuDialect),
  };
}

export type FakeProviders = Awaited<ReturnType<typeof startFakeProviders>>;

export async function stopFakeProviders(fakes: FakeProviders): Promise<void> {
  await Promise.all(Object.values(fakes).map(fake => fake.stop()));
}
