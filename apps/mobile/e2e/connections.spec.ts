import { ankiPackage } from '../../server/test/ankiFiles';
import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { launch, press, shown, write } from './support/learner';

async function startWithTool(page, server, email, tool) {
  await launch(page);
  await press(page, /^Connect a study tool/);
  await press(page, tool);
  await signIn(page, server, email);
}

test('a new learner connects WaniKani and writes the kanji that they missed there', async ({
  page,
  server,
  providers,
}) => {
  const missed = { characters: '持', reviews: { incorrect: 1, streak: 1 }, updatedAt: Date.now() };
  const { token } = providers.wanikani.open({ items: [{ characters: '山', stage: 9 }, missed] });
  await startWithTool(page, server, 'wanikani@example.com', /^WaniKani/);

  await page.getByLabel('API token').fill(token);
  await press(page, 'Connect');
  await press(page, 'See them in Exposed');
  await expect(shown(page, 'Missed lately')).toBeVisible();
  await press(page, 'Practice');
  await press(page, 'Start');
  await write(page, '持');

  await expect(page.getByRole('status')).toHaveText('Well written.');
});

test('an Anki deck that is picked from the file dialog shows in Exposed', async ({
  page,
  server,
}) => {
  const deck = await ankiPackage([{ fields: { Word: '旅館[りょかん]', Meaning: 'an inn' } }]);
  await startWithTool(page, server, 'anki@example.com', /^Anki/);

  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await dialog.setFiles({
    name: 'deck.apkg',
    mimeType: 'application/zip',
    buffer: Buffer.from(deck),
  });
  await press(page, 'See them in Exposed');

  await expect(page.getByRole('button', { name: 'Remove 館' })).toBeVisible();
});
