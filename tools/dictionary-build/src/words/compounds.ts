import { hasKanji, isKatakana, toHiragana } from '@fudemichi/japanese';
import { indexBy } from '../lists';
import { readingOf, type Pair } from './headwords';
import type { RankedWord } from './ranking';
import { isFitToOffer } from './wordKinds';

interface Piece {
  word: RankedWord;
  text: string;
  reading: string;
  /** Worked out when first needed, since most words are part of no other. */
  sounds?: string;
}

const MOST_COMPOUNDS = 20;
const LONGEST_PIECE = 7;
const VERB_ENDINGS = 'うくぐすつぬぶむる';
const STEM_ENDINGS = 'いきぎしちにびみり';

/** The longer words and expressions that each word is part of, in the order of `words`. */
export function findCompounds(words: readonly RankedWord[]): Map<RankedWord, RankedWord[]> {
  const pieces = indexBy<string, Piece>(
    words.flatMap(word => shapesOf(word).map(([text, reading]) => ({ word, text, reading }))),
    piece => [piece.text],
  );

  function wordsWithin(compound: RankedWord): RankedWord[] {
    const [text, reading] = writtenOut(compound);
    const joints = jointsOf(compound, text);
    const found: RankedWord[] = [];
    let sounds: string | undefined;
    for (const start of joints) {
      for (const end of joints) {
        const length = end - start;
        if (length < 1 || length > LONGEST_PIECE || length === text.length) continue;
        for (const piece of pieces.get(text.slice(start, end)) ?? []) {
          // 本(もと) is not in 本屋.
          sounds ??= unvoiced(reading);
          piece.sounds ??= unvoiced(piece.reading);
          if (piece.word !== compound && sounds.includes(piece.sounds)) found.push(piece.word);
        }
      }
    }
    return found;
  }

  const compounds = indexBy(words.filter(isFitToOffer), wordsWithin);
  return new Map([...compounds].map(([word, all]) => [word, all.slice(0, MOST_COMPOUNDS)]));
}

/** Where a word may be cut. Katakana only where JMdict has a dot: フランス・パン, but not パンダ. */
function jointsOf(word: RankedWord, text: string): number[] {
  const dotted = word.readings.find(reading => reading.text.includes('・'))?.text ?? '';
  const isKatakanaAt = (at: number): boolean =>
    text[at] >= 'ァ' && text[at] <= 'ー' && text[at] !== '・';
  const joints = [0];
  for (let at = 1; at < text.length; at++) {
    const isInKatakana = isKatakanaAt(at - 1) && isKatakanaAt(at);
    if (!isInKatakana || dotted.includes(`${text[at - 1]}・${text[at]}`)) joints.push(at);
  }
  return [...joints, text.length];
}

/** With its kanji, even if it is usually in kana: only they show that する is in 気に為る. */
function writtenOut(word: RankedWord): Pair {
  const [spelling] = word.spellings;
  return hasKanji(word.text) || isKatakana(word.text) || !spelling
    ? [word.text, word.reading]
    : [spelling.text, readingOf(word, spelling.text)];
}

/** How a word looks inside another. A verb is also there as its stem: 食べ in 食べ物. */
function shapesOf(word: RankedWord): Pair[] {
  const [text, reading] = writtenOut(word);
  if (text.length > LONGEST_PIECE) return [];
  if (!hasKanji(text)) return isKatakana(text) && text.length > 1 ? [[text, reading]] : [];

  const verbClass = word.senses[0].partsOfSpeech.find(code => /^v[15]/.test(code));
  if (!verbClass) return [[text, reading]];
  const ending = verbClass === 'v1' ? '' : STEM_ENDINGS[VERB_ENDINGS.indexOf(text.slice(-1))];
  return [
    [text, reading],
    [text.slice(0, -1) + ending, reading.slice(0, -1) + ending],
  ];
}

/** Evens out the sound changes of compounds: かみ and がみ, がく and がっ. */
function unvoiced(reading: string): string {
  return toHiragana(reading)
    .normalize('NFD')
    .replace(/[\u3099\u309A]/g, '')
    .replace(/[くちつ]/g, 'っ');
}
