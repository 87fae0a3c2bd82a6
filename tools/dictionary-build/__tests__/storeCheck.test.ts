import { join } from 'node:path';
import { closeToBytes, openInMemory } from '@fudemichi/sqlite/node';
import { buildDictionary } from '../src/build';
import { checkForStore } from '../src/storeCheck';
import { scratchFile, scratchFolder } from '../test/scratch';
import { smallSources } from '../test/smallDictionary';

async function dictionaryWith(phrases: number) {
  const connection = await openInMemory(await buildDictionary(smallSources(), () => {}));
  connection.exec(`
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT ${phrases})
    INSERT INTO phrases SELECT n, n, '', '', '', 0, '' FROM numbers`);
  return Buffer.from(closeToBytes(connection));
}

const check = (bytes: Buffer) => checkForStore(scratchFile('dictionary.sqlite', bytes));

test('90,000 phrases are enough for a release', async () => {
  expect(await check(await dictionaryWith(90_000))).toBe(90_000);
});

test('one fewer is refused, with the way to get them', async () => {
  await expect(check(await dictionaryWith(89_999))).rejects.toThrow(
    'has 89,999 phrases, and a release needs 90,000. Run `npm run data:update`',
  );
});

test.each([1, 8192, 100_000])('a file that lacks its last %i bytes is refused', async missing => {
  const bytes = await buildDictionary(smallSources(), () => {});
  await expect(check(Buffer.from(bytes.subarray(0, -missing)))).rejects.toThrow('damaged');
});

test('a missing file is refused', async () => {
  await expect(checkForStore(join(scratchFolder(), 'none.sqlite'))).rejects.toThrow('missing');
});
