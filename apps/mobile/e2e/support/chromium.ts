import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM, or else the one on PATH. */
export function findChromium() {
  const onPath = NAMES.flatMap(name =>
    (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(path => existsSync(path));
  if (!found) throw new Error('No Chromium is on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}
