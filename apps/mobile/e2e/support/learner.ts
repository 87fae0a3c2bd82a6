/** What a learner does in the preview. */
import { findCharacters } from '@fudemichi/dictionary';
import { modelOf } from '@fudemichi/handwriting';
import { openDictionary } from '@fudemichi/sqlite/node';

/** A finger rests on the glass for a moment before it lifts. */
export const tap = control => control.click({ delay: 80 });

export const press = (page, name, role = 'button') =>
  tap(page.getByRole(role, { name, exact: typeof name === 'string' }).first());

export const openTab = (page, name) => tap(page.getByRole('tab', { name }));

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function launch(page, learner = '') {
  await page.goto(`/app.html?learner=${learner}`);
  await page.getByRole('heading').first().waitFor();
}

/** Works the controls that the workbench has, such as the clock. */
export const setControls = (page, controls) =>
  page.evaluate(change => {
    localStorage.controls = JSON.stringify({
      ...JSON.parse(localStorage.controls ?? '{}'),
      ...change,
    });
    dispatchEvent(new StorageEvent('storage', { key: 'controls' }));
  }, controls);

export async function searchFor(page, query) {
  await press(page, 'Search');
  await page.getByRole('textbox').fill(query);
}

let dictionary;

export async function strokesOf(literal) {
  dictionary ??= await openDictionary();
  const [character] = await findCharacters(dictionary, literal);
  return modelOf(literal, character.strokes).strokes;
}

/** Draws with real pointer events, wavering a little as a hand does. */
export async function draw(page, strokes) {
  const canvas = await page.getByRole('img', { name: /canvas$/ }).boundingBox();
  const moveTo = ([x, y]) =>
    page.mouse.move(
      canvas.x + canvas.width * (x + 0.012 * Math.sin(7 * y)),
      canvas.y + canvas.height * (y + 0.012 * Math.cos(5 * x)),
    );
  for (const stroke of strokes) {
    await moveTo(stroke[0]);
    await page.mouse.down();
    for (const point of stroke.filter((_, index) => index % 3 === 1)) await moveTo(point);
    await page.mouse.up();
  }
}

export async function write(page, text) {
  for (const literal of text) await draw(page, await strokesOf(literal));
}
