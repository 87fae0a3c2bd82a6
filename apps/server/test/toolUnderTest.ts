import { providerClient } from '../src/connections/tools/providerClient';
import type { StudyTool } from '../src/connections/tools/studyTool';
import { type Dialect, type FakeProvider, startFakeProvider } from './fakeProviders/fakeProvider';

export const NOW = Date.UTC(2025, 5, 15, 12);

/** Runs a tool's fake for the suite. Gives a function that opens an account there, ready to sync. */
export function toolUnderTest<Data, Memory>({ api }: StudyTool<Memory>, dialect: Dialect<Data>) {
  let fake: FakeProvider<Data>;
  beforeAll(async () => {
    fake = await startFakeProvider(dialect);
  });
  afterAll(() => fake.stop());

  return (data: Data) => {
    const account = fake.open(data);
    // Memory passes through JSON, as it does in the database.
    let memory = 'null';
    async function sync(now = NOW) {
      const report = await api!.sync(
        providerClient(fake, api!.headers(account.token)),
        JSON.parse(memory),
        now,
      );
      memory = JSON.stringify(report.memory);
      return report;
    }
    return { account, sync };
  };
}
