import { readSettings } from '../settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/fudemichi',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'sign-in@example.com',
  SECRET_KEY: Buffer.alloc(32).toString('base64'),
  PORT: '4000',
};

test('five settings are enough', () => {
  expect(readSettings(REQUIRED)).toMatchObject({ PORT: 4000, SECRET_KEY: Buffer.alloc(32) });
});

test.each(Object.keys(REQUIRED))('a missing %s is named', name => {
  expect(() => readSettings({ ...REQUIRED, [name]: undefined })).toThrow(`${name} is missing`);
});

test.each([
  [{ SECRET_KEY: 'c2hvcnQ=' }, 'SECRET_KEY must be 32 bytes'],
  [{ SECRET_KEY: 'not base64!' }, 'SECRET_KEY must be base64'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL must start with smtp://'],
  [{ APPLE_APP_ID: '123' }, 'APPLE_ROOT_CERTIFICATES is missing'],
  [{ APPLE_ROOT_CERTIFICATES: 'root.cer' }, 'APPLE_APP_ID is missing'],
])('%j is refused: %s', (setting, message) => {
  expect(() => readSettings({ ...REQUIRED, ...setting })).toThrow(message);
});
