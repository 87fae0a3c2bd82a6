/** Chooses the word that a kanji's prompt shows with the kanji blanked out. */
import { TYPED_SHAPES } from '@fudemichi/dictionary';
import {
  hasKanji,
  isKana,
  kanjiIn,
  type AlignFurigana,
  type FuriganaPart,
} from '@fudemichi/japanese';
import { cheapestFirst } from '../lists';
import type { Headword } from '../words/headwords';
import type { RankedWord } from '../words/ranking';
import { isPlaceName, isPlain, standsByItself } from '../words/wordKinds';
import { furiganaOf } from '../words/writeWords';
import type { ListedKanji } from './kanjiList';

/** A word in one of its spellings. */
interface SpeltWord {
  word: RankedWord;
  text: string;
}

export interface Prompt extends SpeltWord {
  furigana: FuriganaPart[];
}

export function promptChooser(
  allKanji: readonly ListedKanji[],
  inOwnPhrases: ReadonlySet<Headword>,
  align: AlignFurigana,
): (kanji: ListedKanji, choices: SpeltWord[]) => Prompt | undefined {
  const levels = new Map(allKanji.map(each => [each.literal, each.jlpt ?? 0]));

  /** One point is worth a word that stands twice as far down the list. */
  function costOf({ word, text, furigana }: Prompt, kanji: ListedKanji): number {
    const characters = [...text];
    const levelsAhead = kanjiIn(text).map(each => (kanji.jlpt ?? 0) - (levels.get(each) ?? 0));
    const drawbacks: [applies: boolean, points: number][] = [
      [!word.common, 2],
      [!word.common && !inOwnPhrases.has(word), word.uses > 0 ? 2 : 5],
      [!inOwnPhrases.has(word), 0.5],
      // しばらく is usually in kana, but 暫 has few better words.
      [isKana(word.text), 4.5],
      // Blanked out, the bare kanji leaves only its reading to go by.
      [characters.length === 1, word.common ? 4.5 : 1],
      // 今日 (きょう) tells nothing of how 今 sounds.
      [!furigana.some(part => part.text === kanji.literal), 4],
      // 皮肉 (irony) tells nothing of what 肉 means.
      [!sharesMeaning(word, kanji), 1.5],
      [!standsByItself(word), 3],
      [!isPlain(word), isPlaceName(word) && !word.common ? 0 : 4],
      [characters.some(each => !isKana(each) && !hasKanji(each)), 4],
    ];
    return (
      Math.log2(100 + word.number) +
      Math.max(0, characters.length - 3) +
      // A learner meets 花 long before the 瓶 of 花瓶.
      Math.max(0, ...levelsAhead) / 2 +
      drawbacks.reduce((sum, [applies, points]) => sum + (applies ? points : 0), 0)
    );
  }

  return (kanji, choices) => {
    const prompts = choices.map(({ word, text: typed }) => {
      const text = typed.replaceAll(TYPED_SHAPES[kanji.literal] ?? kanji.literal, kanji.literal);
      return { word, text, furigana: furiganaOf({ text, reading: word.reading }, align) };
    });
    return cheapestFirst(prompts, prompt => costOf(prompt, kanji))[0];
  };
}

function sharesMeaning(word: RankedWord, kanji: ListedKanji): boolean {
  const glosses = ` ${word.senses[0].glosses.join(' ')}`.toLowerCase();
  return kanji.meanings.some(meaning => glosses.includes(` ${meaning.toLowerCase()}`));
}
