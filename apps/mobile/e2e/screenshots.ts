/** Photographs each screen on each device, and keeps those that the README shows. */
import { join } from 'node:path';
import { test } from './support/fixtures';
import { TOURS } from './support/tour';

const EVERY_SCREEN = join(__dirname, '../dist/screenshots');
const README_PICTURES = join(__dirname, '../../../docs/screenshots');

const IN_README = [
  'phone-light/home',
  'phone-light/practice',
  'phone-light/summary',
  'phone-light/exposed',
  'phone-dark/search-sentence',
  'phone-dark/kanji',
  'phone-dark/word',
  'phone-dark/look-alike',
];

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  'large-text': { viewport: { width: 390, height: 844 }, largeText: true },
};

const SETTLE_MS = 600;

for (const [device, { viewport, largeText }] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${device}-${colorScheme}`, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' });

      for (const tour of TOURS) {
        test(tour.name, async ({ page }) => {
          await page.addInitScript(`localStorage.controls = '${JSON.stringify({ largeText })}'`);
          await tour(page, async screen => {
            const name = `${device}-${colorScheme}/${screen}`;
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `${EVERY_SCREEN}/${name}.png`, scale: 'css' });
            if (IN_README.includes(name)) {
              await page.screenshot({ path: `${README_PICTURES}/${screen}.png` });
            }
          });
        });
      }
    });
  }
}
