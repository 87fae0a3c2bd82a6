import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { BackupError, readBackup, writeBackup } from '..';
import { NOON } from '../../test/rows';

const VERSION_1 = readFileSync(require.resolve('../../test/backup-version-1.json'), 'utf8');
const edited = change => JSON.stringify({ ...JSON.parse(VERSION_1), ...change });

test('a backup of format 1 opens whole', () => {
  const { settings, progress, exposures, sessions } = JSON.parse(VERSION_1);
  expect(readBackup(VERSION_1)).toEqual({ settings, progress, exposures, sessions });
});

test('what is written is read back the same', () => {
  const backup = readBackup(VERSION_1);
  expect(readBackup(writeBackup(backup, NOON))).toEqual(backup);
});

test('a backup that a Windows editor saved again reads the same', () => {
  expect(readBackup(`\uFEFF${VERSION_1.replaceAll('\n', '\r\n')}`)).toEqual(readBackup(VERSION_1));
});

test.each([
  ['an empty file', '', 'not a Fudemichi backup'],
  ['a word list', '猫,ねこ', 'not a Fudemichi backup'],
  ['another app’s JSON', '{"version": 1, "progress": []}', 'not a Fudemichi backup'],
  ['half a backup', VERSION_1.slice(0, 400), 'cut short'],
  ['a later format', edited({ version: 2, progress: 'anything' }), 'newer Fudemichi'],
  ['a row out of range', VERSION_1.replace('"level": 2', '"level": 9'), 'progress.0.level'],
])('%s is refused with its cause', (_name, text, cause) => {
  expect(() => readBackup(text)).toThrow(cause);
});

test('a backup cut anywhere is refused', () => {
  fc.assert(
    fc.property(fc.nat(VERSION_1.trim().length - 1), length => {
      expect(() => readBackup(VERSION_1.slice(0, length))).toThrow(BackupError);
    }),
    { seed: 1 },
  );
});
