import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { hasKanji, toHiragana, type AlignFurigana, type FuriganaPart } from '@fudemichi/japanese';
import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

export interface Token {
  start: number;
  end: number;
  dictionaryForm: string;
}

const DICTIONARY_FOLDER = join(dirname(require.resolve('kuromoji/package.json')), 'dict');

let loading: Promise<Tokenizer<IpadicFeatures>> | undefined;

function loadTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const builder = kuromoji.builder({ dicPath: DICTIONARY_FOLDER });
  loading ??= promisify(builder.build.bind(builder))();
  return loading;
}

export async function tokensOf(text: string): Promise<Token[]> {
  let end = 0;
  return (await loadTokenizer()).tokenize(text).map(token => {
    const start = end;
    end += token.surface_form.length;
    return { start, end, dictionaryForm: token.basic_form };
  });
}

/** Reads what Tatoeba's index leaves out, which is mostly names and numbers. */
export async function loadReader(align: AlignFurigana): Promise<(text: string) => FuriganaPart[]> {
  const tokenizer = await loadTokenizer();
  const read = (text: string): FuriganaPart[] =>
    tokenizer.tokenize(text).flatMap(({ surface_form: surface, reading }) => {
      const parts = hasKanji(surface) && reading ? align(surface, toHiragana(reading)) : null;
      return parts ?? [{ text: surface }];
    });

  const known = new Map<string, FuriganaPart[]>();
  return text => {
    const parts = known.get(text) ?? read(text);
    known.set(text, parts);
    return parts;
  };
}
