import { readText } from './textFile';

/** A word of a sentence, as the corpus's index gives it: `head(reading or #id)[sense]{surface}~`. */
export interface IndexedWord {
  head: string;
  reading: string | null;
  sequence: number | null;
  sense: number | null;
  /** How it stands in the sentence. */
  surface: string;
  /** An editor has checked the sentence as a good example of this word. */
  checked: boolean;
}

export interface Sentence {
  /** Tatoeba's number for the Japanese sentence. */
  id: number;
  text: string;
  translation: string;
  words: IndexedWord[];
}

const PAIR = /^A: (.+)\t(.+)#ID=\d+_(\d+)\r?\nB: (.*)$/gm;
const INDEXED_WORD =
  /^(?<head>[^([{~]+)(?:\((?<reading>[^#)]+)\))?(?:\(#(?<sequence>\d+)\))?(?:\[(?<sense>\d+)\])?(?:\{(?<surface>[^}]+)\})?/;

/** Reads `examples.utf`. A sentence with several translations is kept once, with the first. */
export async function readTatoeba(file: string): Promise<Sentence[]> {
  // A million tokens have under 100,000 different values, so equal ones share an object.
  const parsed = new Map<string, IndexedWord>();
  const wordOf = (token: string): IndexedWord => {
    const word = parsed.get(token) ?? parseWord(token);
    parsed.set(token, word);
    return word;
  };

  const sentences = new Map<string, Sentence>();
  for (const [, text, translation, id, index] of (await readText(file)).matchAll(PAIR)) {
    if (sentences.has(id)) continue;
    const words = index.split(' ').filter(Boolean).map(wordOf);
    sentences.set(id, { id: Number(id), text, translation, words });
  }
  return [...sentences.values()];
}

function parseWord(token: string): IndexedWord {
  const {
    head = token,
    reading,
    sequence,
    sense,
    surface,
  } = token.match(INDEXED_WORD)?.groups ?? {};
  return {
    head,
    reading: reading ?? null,
    sequence: sequence ? Number(sequence) : null,
    sense: sense ? Number(sense) : null,
    surface: surface ?? head,
    checked: token.endsWith('~'),
  };
}
