/** The words that a character's page lists, and the one that a kanji's prompt shows. */
import { hasKanji, isKana, type AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import { isFitToOffer, isUnusual, standsByItself } from '../words/headwords';
import type { RankedWord } from '../words/ranking';

const MOST_EXAMPLES = 30;

/** `words` come most everyday first. */
export function writeCharacterWords(
  connection: Connection,
  words: readonly RankedWord[],
  align: AlignFurigana,
): void {
  const byCharacter = indexBy(words.filter(isFitToOffer), word => {
    if (!isKana(word.text)) return [...word.text].filter(character => !isKana(character));
    return word.text.length > 1 && standsByItself(word) ? word.text : [];
  });

  const rows = [...byCharacter].map(([literal, all]) => {
    const examples = cheapestFirst(all, word => (word.common ? 0 : 1)).slice(0, MOST_EXAMPLES);
    const [prompt] = cheapestFirst(examples, word => promptCost(word, literal, align));
    return {
      literal,
      prompt: isKana(literal) ? null : prompt.number,
      examples: examples.map(word => word.number),
    };
  });
  insertRows(connection, 'character_words', rows);
}

/** One point is worth a word that stands twice as far down the list. */
function promptCost(word: RankedWord, literal: string, align: AlignFurigana): number {
  const length = [...word.text].length;
  const hasOwnSound = align(word.text, word.reading)?.some(part => part.text === literal);
  const drawbacks: [applies: boolean, points: number][] = [
    [!word.common, 3],
    // Blanked out, the bare kanji leaves nothing to go by.
    [length === 1, 5],
    // 今日 (きょう) tells nothing of how 今 sounds.
    [!hasOwnSound, 4],
    [!standsByItself(word), 3],
    [isUnusual(word), 3],
    // JMdict does not tag well-known names such as 東京.
    [/^[A-Z][a-z]/.test(word.senses[0].glosses[0]), 2],
    [[...word.text].some(each => !isKana(each) && !hasKanji(each) && each !== literal), 4],
  ];
  const points = drawbacks.reduce((sum, [applies, each]) => sum + (applies ? each : 0), 0);
  return Math.log2(100 + word.number) + Math.max(0, length - 3) + points;
}
