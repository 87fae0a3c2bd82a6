import fc from 'fast-check';
import { asDatabase } from '../src';
import { addTables, closeToBytes, insertRows, openInMemory } from '../src/node';

async function tableOf(values: unknown[], type = '') {
  const connection = await openInMemory();
  connection.exec(`CREATE TABLE things (value ${type})`);
  insertRows(
    connection,
    'things',
    values.map(value => ({ value })),
  );
  return connection;
}

async function saveAndRead(values: unknown[]) {
  const db = asDatabase(await openInMemory(closeToBytes(await tableOf(values))));
  const rows = await db.select<{ value: unknown }>('SELECT value FROM things');
  return rows.map(row => row.value);
}

test('any text, number or null is read back from the file as it was inserted', async () => {
  const value = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.integer(),
    fc.maxSafeInteger(),
    fc.constantFrom(0.5, null),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(value), async values => {
      expect(await saveAndRead(values)).toEqual(values);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test.each([
  [true, 1],
  [undefined, null],
  [['行', 2], '["行",2]'],
])('%j is stored as %j', async (value, stored) => {
  expect(await saveAndRead([value])).toEqual([stored]);
});

test('text stays whole while SQLite’s memory grows', async () => {
  const values = Array.from({ length: 400 }, (_, index) => `${index}`.padEnd(200_000, 'x'));
  const connection = await tableOf(values);
  expect(connection.selectValue('SELECT sum(length(value)) FROM things')).toBe(400 * 200_000);
});

test('a value that is too long is refused, not cut short', async () => {
  await expect(tableOf(['あ'.repeat(100_000)])).rejects.toThrow('A value for things is over');
});

test('a broken constraint is an error', async () => {
  await expect(tableOf([1, 1], 'UNIQUE')).rejects.toThrow('UNIQUE constraint failed');
});

test('a table that is added from another file brings its rows and constraints', async () => {
  const connection = await openInMemory();
  addTables(connection, closeToBytes(await tableOf([1], 'UNIQUE')));
  expect(() => insertRows(connection, 'things', [{ value: 1 }])).toThrow(
    'UNIQUE constraint failed',
  );
});

test('a statement that is used again keeps no value from before', async () => {
  const db = asDatabase(await openInMemory());
  await db.select('SELECT ? AS value', ['行']);
  expect(await db.select('SELECT ? AS value')).toEqual([{ value: null }]);
});
