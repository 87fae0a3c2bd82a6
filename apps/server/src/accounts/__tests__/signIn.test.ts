import { MINUTE_MS } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import { UNKNOWN_MAILBOX } from '../../../test/mailCatcher';
import { newClientAddress, startTestServer } from '../../../test/testServer';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const post = (url, payload) =>
  server.app.inject({ method: 'POST', url, payload, remoteAddress: newClientAddress() });
const verify = code => post('/auth/verify', { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await post('/auth/request', { email });
  return server.mail.codeFor(email);
}

test('the mailed code gives a token that opens the account', async () => {
  const { token } = (await verify(await requestCode())).json();

  const headers = { authorization: `Bearer ${token}` };
  expect((await server.app.inject({ url: '/progress', headers })).statusCode).toBe(200);
});

test('a code has six digits', async () => {
  expect(await requestCode()).toMatch(/^\d{6}$/);
});

test('a wrong code is refused, and not with the 401 that signs a device out', async () => {
  const reply = await verify(otherThan(await requestCode()));

  expect([reply.statusCode, reply.json().code]).toEqual([400, 'wrong_code']);
});

test('a code works once', async () => {
  const code = await requestCode();
  await verify(code);

  expect((await verify(code)).statusCode).toBe(400);
});

test('verifying one code several times at once gives one token', async () => {
  const code = await requestCode();

  const replies = await Promise.all([verify(code), verify(code), verify(code)]);

  expect(replies.map(reply => reply.statusCode).sort()).toEqual([200, 400, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])('a code lasts ten minutes: after %i the answer is %i', async (minutes, status) => {
  const code = await requestCode();
  server.passTime(minutes * MINUTE_MS);

  expect((await verify(code)).statusCode).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('a code allows five tries: after %i wrong ones the answer is %i', async (tries, status) => {
  const code = await requestCode();
  await Promise.all(Array.from({ length: tries }, () => verify(otherThan(code))));

  expect((await verify(code)).statusCode).toBe(status);
});

test('a new code replaces the one before', async () => {
  const first = await requestCode();
  await requestCode();

  expect((await verify(first)).statusCode).toBe(400);
});

test('a code does not work for another address', async () => {
  const code = await requestCode();
  await post('/auth/request', { email: 'other@example.com' });

  const reply = await post('/auth/verify', { email: 'other@example.com', code });

  expect(reply.statusCode).toBe(400);
});

test.each([' Learner@Example.com ', 'ｌｅａｒｎｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  '"%s" is the same account as learner@example.com',
  async typed => {
    const { accountId } = await server.signIn('learner@example.com');
    await post('/auth/request', { email: typed });
    const code = server.mail.codeFor('learner@example.com');

    const reply = await post('/auth/verify', { email: typed, code });

    expect(reply.json().account_id).toBe(accountId);
  },
);

test('replies do not tell whether an address has an account', async () => {
  const repliesFor = async address => {
    const asked = await post('/auth/request', { email: address });
    const code = otherThan(server.mail.codeFor(address));
    const guessed = await post('/auth/verify', { email: address, code });
    return [asked, guessed].map(({ statusCode, body }) => ({ statusCode, body }));
  };
  const known = await server.signIn();

  expect(await repliesFor(known.email)).toEqual(await repliesFor(email));
});

test.each([
  'learner',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
  ['a@example.com'],
  undefined,
])('no mail goes to %j', async bad => {
  const mailsBefore = server.mail.mails.length;

  const reply = await post('/auth/request', { email: bad });

  expect([reply.statusCode, server.mail.mails.length]).toEqual([400, mailsBefore]);
});

test('a mail that is not accepted is reported as not sent', async () => {
  const reply = await post('/auth/request', { email: UNKNOWN_MAILBOX });

  expect([reply.statusCode, reply.json().code]).toEqual([503, 'mail_not_sent']);
});

test('the database holds neither a code nor a token', async () => {
  const { token } = await server.signIn();
  const code = await requestCode();

  const codes = await server.db.selectFrom('sign_in_codes').select('code_hash').execute();
  const tokens = await server.db.selectFrom('tokens').select('token_hash').execute();

  expect(codes.map(row => row.code_hash).join()).not.toContain(code);
  expect(tokens.map(row => row.token_hash).join()).not.toContain(token);
});

test('the log holds no code, token, email address or client address', async () => {
  const code = await requestCode();
  const { token } = (await verify(code)).json();
  await post('/auth/request', { email: UNKNOWN_MAILBOX });
  await post(`/nowhere?email=${email}`);
  await server.app.inject({ url: '/progress', headers: { authorization: `Bearer ${token}` } });

  const log = server.logLines.join('');

  expect(log).toContain('/auth/verify');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b|${token}|@example|\\b10\\.\\d+\\.\\d+\\.\\d+`));
});
