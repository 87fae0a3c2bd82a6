import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { hasKanji, toHiragana, type AlignFurigana, type FuriganaPart } from '@fudemichi/japanese';
import kuromoji from 'kuromoji';

const DICTIONARY_FOLDER = join(dirname(require.resolve('kuromoji/package.json')), 'dict');

/** Reads what Tatoeba's index leaves out, which is mostly names and numbers. */
export async function loadTokenizer(
  align: AlignFurigana,
): Promise<(text: string) => FuriganaPart[]> {
  const builder = kuromoji.builder({ dicPath: DICTIONARY_FOLDER });
  const tokenizer = await promisify(builder.build.bind(builder))();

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
