import { anExposure, aProgressRow, aSession } from '../../../test/rows';
import { startTestServer } from '../../../test/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const statusOfPull = async device => (await device.send('GET', '/progress')).statusCode;

describe('the guard', () => {
  test.each([
    ['GET', '/progress'],
    ['PUT', '/progress'],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/me'],
  ])('%s %s needs a token', async (method, url) => {
    expect((await server.app.inject({ method, url })).statusCode).toBe(401);
  });

  test.each(['Bearer unknown', 'Bearer ', 'Basic dXNlcg=='])('"%s" is refused', async header => {
    const reply = await server.app.inject({ url: '/progress', headers: { authorization: header } });

    expect([reply.statusCode, reply.json().code]).toEqual([401, 'signed_out']);
  });
});

test('signing out ends only that device’s token', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.send('POST', '/auth/sign-out');

  expect([await statusOfPull(phone), await statusOfPull(tablet)]).toEqual([401, 200]);
});

describe('deleting an account', () => {
  const rows = { progress: [aProgressRow()], exposures: [anExposure()], sessions: [aSession()] };

  test('signs every device out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);

    await phone.send('DELETE', '/me');

    expect([await statusOfPull(phone), await statusOfPull(tablet)]).toEqual([401, 401]);
  });

  test('removes its rows and no others', async () => {
    const [leaving, staying] = [await server.signIn(), await server.signIn()];
    await leaving.send('PUT', '/progress', rows);
    await staying.send('PUT', '/progress', rows);

    await leaving.send('DELETE', '/me');

    const left = await server.db.selectFrom('learner_rows').select('account_id').execute();
    expect(left.map(row => row.account_id)).toEqual(Array(3).fill(staying.accountId));
  });

  test('makes the next sign-in a different account', async () => {
    const before = await server.signIn();
    await before.send('DELETE', '/me');

    const after = await server.signIn(before.email);

    expect(after.accountId).not.toBe(before.accountId);
  });

  test('while other devices push, each of them is either accepted or signed out', async () => {
    const user = await server.signIn();
    const push = () => user.send('PUT', '/progress', { sessions: [aSession()] });

    const replies = await Promise.all([push(), user.send('DELETE', '/me'), push(), push()]);

    expect(replies.filter(reply => ![200, 204, 401].includes(reply.statusCode))).toEqual([]);
  });
});
