import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { launch, press, searchFor, shown, write } from './support/learner';

const EMAIL = 'two-devices@example.com';

async function signInAndOpen(page, server, literal) {
  await launch(page);
  await signIn(page, server, EMAIL);
  await press(page, 'Continue');
  await searchFor(page, literal);
  await press(page, new RegExp(`^${literal},`));
}

test('a kanji written on one device is known on the other', async ({ browser, page, server }) => {
  const [phone, tablet] = [page, await browser.newPage()];
  await signInAndOpen(phone, server, '山');
  await press(phone, 'Practice');
  await write(phone, '山');
  const pushed = phone.waitForResponse(reply => reply.request().method() === 'PUT');
  await press(phone, 'Finish');
  await pushed;

  await signInAndOpen(tablet, server, '山');

  await expect(shown(tablet, 'Strength 100%')).toBeVisible();
  await tablet.close();
});
