import { hasKanji, isKatakana, toHiragana } from '@fudemichi/japanese';
import { indexBy } from '../lists';
import { isFitToOffer, readingOf, type Pair } from './headwords';
import type { RankedWord } from './ranking';

const MOST_COMPOUNDS = 20;
const VERB_ENDINGS = 'うくぐすつぬぶむる';
const STEM_ENDINGS = 'いきぎしちにびみり';

/** The longer words and expressions that each word is part of, in the order of `words`. */
export function findCompounds(words: readonly RankedWord[]): Map<RankedWord, RankedWord[]> {
  const pieces = indexBy(
    words.flatMap(word => shapesOf(word).map(([text, reading]) => ({ word, text, reading }))),
    piece => [piece.text],
  );

  function wordsWithin(compound: RankedWord): RankedWord[] {
    const [text, reading] = writtenOut(compound);
    const sounds = unvoiced(reading);
    const found: RankedWord[] = [];
    for (let start = 0; start < text.length; start++) {
      for (let end = start + 1; end <= text.length - (start === 0 ? 1 : 0); end++) {
        // 本(もと) is not in 本屋, and パン is not in パンダ.
        const matches = pieces
          .get(text.slice(start, end))
          ?.filter(piece => sounds.includes(unvoiced(piece.reading)));
        if (matches && !cutsKatakana(text, start, end)) {
          found.push(...matches.map(piece => piece.word));
        }
      }
    }
    return found.filter(word => word !== compound);
  }

  function cutsKatakana(text: string, start: number, end: number): boolean {
    if (!isKatakana(text.slice(start, end))) return false;
    const neighbours = [
      /[ァ-ヺー]+$/.exec(text.slice(0, start)),
      /^[ァ-ヺー]+/.exec(text.slice(end)),
    ];
    return neighbours.some(run => run && (run[0].length < 3 || !pieces.has(run[0])));
  }

  const compounds = indexBy(words.filter(isFitToOffer), wordsWithin);
  return new Map([...compounds].map(([word, all]) => [word, all.slice(0, MOST_COMPOUNDS)]));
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
