/** The words that a character's page lists, and the one that a kanji's prompt shows. */
import { packFurigana, TYPED_SHAPES } from '@fudemichi/dictionary';
import { isKana, type AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import { mainSpelling, type Headword } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { isFitToOffer, isPlaceName, isPlain, standsByItself } from '../words/wordKinds';
import type { ListedKanji } from './kanjiList';
import { promptChooser, type Prompt } from './promptWord';

interface WordSources {
  kanji: readonly ListedKanji[];
  /** Most everyday first. */
  words: readonly RankedWord[];
  /** No word list tells 奈良 from 輪奈, but our own phrases use each jōyō kanji as it is really met. */
  inOwnPhrases: ReadonlySet<Headword>;
  align: AlignFurigana;
}

const MOST_EXAMPLES = 30;
/** 大 is in thousands of words. Its best ones are all among the first of them. */
const SHORTLIST = 200;
const PROMPT_CHOICES = 15;

const kanjiAndMarksIn = (text: string): string[] => text.match(/\p{Script=Han}/gu) ?? [];

export function writeCharacterWords(connection: Connection, sources: WordSources): void {
  const words = sources.words.filter(isFitToOffer);
  insertRows(connection, 'character_words', kanjiRows({ ...sources, words }));
  insertRows(connection, 'character_words', kanaRows(words));
}

function kanjiRows({ kanji, words, inOwnPhrases, align }: WordSources): object[] {
  const byKanji = indexBy(words, word => kanjiAndMarksIn(word.text));
  const tierOf = (word: RankedWord): number => {
    if (word.common) return isPlaceName(word) ? 1 : 0;
    return inOwnPhrases.has(word) ? 2 : 3;
  };
  const usuallyInKana = indexBy(
    words
      .filter(word => word.text === word.reading && (word.common || inOwnPhrases.has(word)))
      .map(word => ({ word, text: mainSpelling(word)?.text ?? '' })),
    ({ text }) => kanjiAndMarksIn(text),
  );
  const choosePrompt = promptChooser(kanji, inOwnPhrases, align);

  const rows = kanji.map(each => {
    const typed = TYPED_SHAPES[each.literal] ?? each.literal;
    const examples = best(byKanji.get(typed), tierOf);
    const choices = examples.slice(0, PROMPT_CHOICES).map(word => ({ word, text: word.text }));
    const prompt = choosePrompt(each, [...choices, ...(usuallyInKana.get(typed) ?? [])]);
    return toRow(each.literal, examples, prompt);
  });
  return [...rows, toRow('々', best(byKanji.get('々'), tierOf))];
}

/** Few words are spelt with ぢ, so those that are read with it follow them: 縮む. */
function kanaRows(words: readonly RankedWord[]): object[] {
  const byKana = indexBy(
    words.filter(word => word.common && word.reading.length > 1 && isPlain(word)),
    word => [...word.reading].filter(isKana),
  );
  const tierOf = (word: RankedWord): number => (isKana(word.text) && standsByItself(word) ? 0 : 1);
  return [...byKana].map(([kana, all]) => toRow(kana, best(all, tierOf)));
}

function best(words: RankedWord[] = [], tierOf: (word: RankedWord) => number): RankedWord[] {
  return cheapestFirst(words.slice(0, SHORTLIST), tierOf).slice(0, MOST_EXAMPLES);
}

function toRow(literal: string, examples: RankedWord[], prompt?: Prompt): object {
  return {
    literal,
    prompt: prompt?.word.number,
    prompt_text: prompt?.text,
    prompt_furigana: prompt && packFurigana(prompt.furigana),
    examples: examples.map(word => word.number),
  };
}
