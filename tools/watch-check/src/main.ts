/**
 * Holds the watches' stroke judges to the phone's.
 *
 *   npm run test:watch [-- kotlin | swift]
 */
import { checkPort } from './checkPort';
import { PORTS } from './ports';
import { generateVectors } from './vectors';

const named = process.argv.slice(2);
const vectors = generateVectors({ oneKanjiIn: 12 });

for (const name of named.length > 0 ? named : Object.keys(PORTS)) {
  try {
    if (!PORTS[name]) throw new Error(`the ports are ${Object.keys(PORTS).join(' and ')}`);
    checkPort(PORTS[name], vectors);
    console.log(`${name}: agrees with the phone on all ${vectors.length} vectors`);
  } catch (error) {
    console.error(`${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
