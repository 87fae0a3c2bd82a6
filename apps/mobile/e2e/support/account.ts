import { press } from './learner';

/** From any screen that offers to sign in, with the code that the server mailed. */
export async function signIn(page, server, email) {
  await press(page, /^Sign in to (sync|connect)/);
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Email me a code');
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  await field.fill(server.mail.codeFor(email));
}
