import { existsSync } from 'node:fs';
import { isWhole } from '@fudemichi/dictionary';
import { openDictionary } from '@fudemichi/sqlite/node';
import { Refusal } from './refusal';

/** The store listing promises this many. */
const FEWEST_PHRASES = 90_000;

/** Refuses a dictionary that must not be shipped. Otherwise gives how many phrases it has. */
export async function checkForStore(file: string): Promise<number> {
  const db = existsSync(file) && (await openDictionary(file));
  // Xcode shows a line that starts with "error:" as the reason that a build failed.
  if (!db || !(await isWhole(db))) {
    throw new Refusal('error: The dictionary is missing or damaged. Run `npm run data:update`.');
  }

  const [{ count }] = await db.select<{ count: number }>('SELECT count(*) AS count FROM phrases');
  if (count < FEWEST_PHRASES) {
    const [has, needs] = [count, FEWEST_PHRASES].map(each => each.toLocaleString('en'));
    throw new Refusal(
      `error: The dictionary has ${has} phrases, and a release needs ${needs}. ` +
        'Run `npm run data:update` to download them.',
    );
  }
  return count;
}
