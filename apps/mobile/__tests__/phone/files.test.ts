import { pick, saveDocuments } from '@react-native-documents/picker';
import { files } from '../../src/device/phone/files';
import { NativeAppFiles } from '../../src/device/phone/specs/NativeAppFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('../../src/device/phone/specs/NativeAppFiles', () => ({
  NativeAppFiles: {
    writeExport: async name => `file:///exports/${name}`,
    removeExports: jest.fn(),
  },
}));

const CANCELLED = { code: 'OPERATION_CANCELED' };

beforeEach(() => jest.clearAllMocks());

test('cancelling the dialog picks nothing', async () => {
  pick.mockRejectedValue(CANCELLED);

  expect(await files.pick()).toBeNull();
});

test('a dialog that fails is not taken for a cancelled one', async () => {
  pick.mockRejectedValue(new Error('No app can open files'));

  await expect(files.pick()).rejects.toThrow('No app can open files');
});

test('a file of unknown type is uploaded as plain bytes', async () => {
  pick.mockResolvedValue([{ uri: 'content://deck', name: 'N5.apkg', type: null, size: 9 }]);
  const form = { append: jest.fn() };

  (await files.pick()).appendTo(form, 'file');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'content://deck',
    name: 'N5.apkg',
    type: 'application/octet-stream',
  });
});

test('saving hands the written file to the dialog', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await files.save('backup.json', '{}')).toBe(true);
  expect(saveDocuments.mock.lastCall[0].sourceUris).toEqual(['file:///exports/backup.json']);
});

test('a save that the system could not finish is an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(files.save('backup.json', '{}')).rejects.toThrow('No data was copied');
});

test('a cancelled save leaves no copy of the backup behind', async () => {
  saveDocuments.mockRejectedValue(CANCELLED);

  expect(await files.save('backup.json', '{}')).toBe(false);
  expect(NativeAppFiles.removeExports).toHaveBeenCalled();
});
