import { startTestServer } from '../../server/test/testServer';
import { signIn } from '../src/store/account/signIn';
import { openStore } from '../src/store/store';
import { deviceWith } from './device';

export { startTestServer };

/** A device past Onboarding that is signed in as `user`, who comes from `server.signIn()`. */
export async function signedInDevice(server, user, rows = {}, parts = {}) {
  const device = deviceWith(rows, { apiUrl: server.url, ...parts });
  const account = { id: user.accountId, email: user.email };
  await openStore(device).dispatch(signIn({ account, token: user.token }, 'merge'));
  return device;
}
