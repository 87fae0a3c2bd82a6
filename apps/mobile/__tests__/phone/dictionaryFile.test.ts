import { open } from '@op-engineering/op-sqlite';
import { dictionaryFile } from '../../src/device/phone/dictionaryFile';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({ close: jest.fn(), execute: jest.fn() })),
}));
jest.mock('../../src/device/phone/specs/NativeAppFiles', () => ({
  NativeAppFiles: { dictionaryFolder: async afresh => (afresh ? '/new-copy' : '/kept-copy') },
}));

test('the copy on the device is opened read-only', async () => {
  await dictionaryFile.open();

  expect(open).toHaveBeenLastCalledWith({
    name: 'dictionary.sqlite',
    location: '/kept-copy',
    readOnly: true,
  });
});

test('replacing closes the damaged copy and opens a new one', async () => {
  await dictionaryFile.open();
  const damaged = open.mock.results.at(-1).value;

  await dictionaryFile.replace();

  expect(damaged.close).toHaveBeenCalled();
  expect(open.mock.lastCall[0].location).toBe('/new-copy');
});
