import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { modelOf, type Model } from '../src/model';

// From the repository's root, where tests and benchmarks are run: a bundled script has moved.
const STROKES_FILE = 'data/snapshot/strokes.jsonl.gz';
const LOOK_ALIKES_FILE = 'data/derived/look-alikes.tsv';

const linesOf = (bytes: Buffer): string[] => bytes.toString().trimEnd().split('\n');

const paths = new Map<string, string[]>(
  linesOf(gunzipSync(readFileSync(STROKES_FILE))).map(line => {
    const { literal, strokes } = JSON.parse(line);
    return [literal, strokes];
  }),
);
const lookAlikes: Record<string, string | undefined> = Object.fromEntries(
  linesOf(readFileSync(LOOK_ALIKES_FILE)).map(line => line.split('\t')),
);
const models: Record<string, Model | undefined> = {};

/** Every kana and kanji that has strokes. */
export const LITERALS = [...paths.keys()].filter(literal =>
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u.test(literal),
);

export function modelFor(literal: string): Model {
  const strokes = paths.get(literal);
  if (!strokes) throw new Error(`There are no strokes for ${literal}`);
  return (models[literal] ??= modelOf(literal, strokes));
}

export function lookAlikesOf(literal: string): string[] {
  return [...(lookAlikes[literal] ?? '')];
}
