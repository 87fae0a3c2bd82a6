/** The words that a character's page lists, and the one that a kanji's prompt shows. */
import { TYPED_SHAPES } from '@fudemichi/dictionary';
import { hasKanji, isKana, kanjiIn, type AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import { isFitToOffer, isPlaceName, isPlain, standsByItself } from '../words/wordKinds';
import type { RankedWord } from '../words/ranking';
import type { ListedKanji } from './kanjiList';

const MOST_EXAMPLES = 30;
/** 大 is in thousands of words. Its best ones are all among the first of them. */
const SHORTLIST = 200;
const PROMPT_CHOICES = 15;

/** `words` come most everyday first. */
export function writeCharacterWords(
  connection: Connection,
  kanji: readonly ListedKanji[],
  words: readonly RankedWord[],
  align: AlignFurigana,
): void {
  const offered = words.filter(isFitToOffer);
  const levels = new Map(kanji.map(each => [each.literal, each.jlpt ?? 0]));
  const byCharacter = indexBy(offered, word => word.text.match(/\p{Script=Han}/gu) ?? []);
  const examplesOf = (literal: string): RankedWord[] =>
    best(byCharacter.get(TYPED_SHAPES[literal] ?? literal), kanjiExampleCost);

  const kanjiRows = kanji.map(each => {
    const examples = examplesOf(each.literal);
    const [prompt] = cheapestFirst(examples.slice(0, PROMPT_CHOICES), word =>
      promptCost(word, each, levels, align),
    );
    return toRow(each.literal, examples, prompt);
  });

  // Few words are spelt with ぢ, so one that is read with it serves too: 縮む.
  const byKana = indexBy(
    offered.filter(word => word.common && word.reading.length > 1 && isPlain(word)),
    word => [...word.reading].filter(isKana),
  );
  const kanaRows = [...byKana].map(([kana, all]) => toRow(kana, best(all, kanaExampleCost)));

  insertRows(connection, 'character_words', [
    ...kanjiRows,
    ...kanaRows,
    toRow('々', examplesOf('々')),
  ]);
}

function toRow(literal: string, examples: RankedWord[], prompt?: RankedWord): object {
  return { literal, prompt: prompt?.number, examples: examples.map(word => word.number) };
}

function best(words: RankedWord[] = [], costOf: (word: RankedWord) => number): RankedWord[] {
  return cheapestFirst(words.slice(0, SHORTLIST), costOf).slice(0, MOST_EXAMPLES);
}

/** A well-known place follows the common words. 栃 and 媛 are taught for nothing else. */
function kanjiExampleCost(word: RankedWord): number {
  return (word.common ? 0 : 2) + (isPlaceName(word) ? 1 : 0);
}

function kanaExampleCost(word: RankedWord): number {
  return isKana(word.text) && standsByItself(word) ? 0 : 1;
}

/** One point is worth a word that stands twice as far down the list. */
function promptCost(
  word: RankedWord,
  kanji: ListedKanji,
  levels: ReadonlyMap<string, number>,
  align: AlignFurigana,
): number {
  const literal = TYPED_SHAPES[kanji.literal] ?? kanji.literal;
  const characters = [...word.text];
  const others = kanjiIn(word.text).filter(each => each !== literal);
  const levelsAhead = others.map(each => (kanji.jlpt ?? 0) - (levels.get(each) ?? 0));
  const drawbacks: [applies: boolean, points: number][] = [
    [!word.common, 3],
    [!word.common && word.uses === 0, 2],
    // Blanked out, the bare kanji leaves only its reading to go by.
    [characters.length === 1, word.common ? 4.5 : 1],
    // 今日 (きょう) tells nothing of how 今 sounds.
    [!align(word.text, word.reading)?.some(part => part.text === literal), 4],
    // 皮肉 (irony) tells nothing of what 肉 means.
    [!sharesMeaning(word, kanji), 1.5],
    [!standsByItself(word), 3],
    [!isPlain(word) && !isPlaceName(word), 4],
    [isPlaceName(word) && word.common, 4],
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

function sharesMeaning(word: RankedWord, kanji: ListedKanji): boolean {
  const glosses = ` ${word.senses[0].glosses.join(' ')}`.toLowerCase();
  return kanji.meanings.some(meaning => glosses.includes(` ${meaning.toLowerCase()}`));
}
