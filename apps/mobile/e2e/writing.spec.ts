import { expect, test } from './support/fixtures';
import { draw, launch, press, searchFor, shown, strokesOf, write } from './support/learner';

async function openPageOf(page, literal) {
  await searchFor(page, literal);
  await press(page, new RegExp(`^${literal},`));
}

async function practise(page, literal) {
  await launch(page);
  await press(page, 'Skip for now');
  await openPageOf(page, literal);
  await press(page, 'Practice');
}

const verdict = page => page.getByRole('status');

for (const literal of ['あ', '待']) {
  test(`${literal} written with the pointer is still known after a reload`, async ({ page }) => {
    await practise(page, literal);
    await write(page, literal);
    await press(page, 'Finish');
    await expect(shown(page, '1 of 1 written well')).toBeVisible();

    await page.reload();
    await openPageOf(page, literal);
    await expect(shown(page, 'Strength 100%')).toBeVisible();
  });
}

test('a new learner writes a unit of the Kana Path offline', async ({ page, context }) => {
  await launch(page);
  await context.setOffline(true);
  await press(page, /Kana Path/);
  await press(page, /Start practice/);
  await press(page, '5', 'radio');
  await press(page, 'Start');
  for (const literal of 'あいうえお') {
    await write(page, literal);
    await press(page, /Next|Finish/);
  }
  await expect(shown(page, '5 of 5 written well')).toBeVisible();
});

test('turning the device in the middle of a character keeps the ink', async ({ page }) => {
  await practise(page, '待');
  const strokes = await strokesOf('待');
  await draw(page, strokes.slice(0, 4));
  await page.setViewportSize({ width: 844, height: 390 });
  const canvas = page.getByRole('img', { name: 'Writing canvas' });
  await expect.poll(async () => (await canvas.boundingBox())?.x).toBeGreaterThan(400);
  await draw(page, strokes.slice(4));
  await expect(verdict(page)).toHaveText('Well written.');
});

test('a left-handed learner has the canvas on the left in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await launch(page, 'sample');
  await press(page, 'Settings');
  await press(page, /Left-handed/, 'switch');
  for (const button of ['Back', /Start practice/, 'Start']) await press(page, button);
  const canvas = await page.getByRole('img', { name: 'Writing canvas' }).boundingBox();
  expect(canvas.x + canvas.width).toBeLessThan(844 / 2);
});

test('a resting palm is not a try, and the finger beside it writes', async ({ page, context }) => {
  await practise(page, '二');
  const canvas = await page.getByRole('img', { name: 'Writing canvas' }).boundingBox();
  const at = (id, [x, y]) => ({
    id,
    x: canvas.x + x * canvas.width,
    y: canvas.y + y * canvas.height,
  });
  const browser = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });

  const palm = at(1, [0.9, 0.95]);
  const [stroke] = await strokesOf('二');
  await touch('touchStart', palm);
  await touch('touchStart', palm, at(2, stroke[0]));
  for (const point of stroke) await touch('touchMove', palm, at(2, point));
  await touch('touchEnd');
  await expect(verdict(page)).toHaveText('Good. Stroke 2 of 2');
});
