/** Finds the words in one field of a card, or one cell of a list. */
import { hasJapanese, hasKanji, isKana, isKatakana } from '@fudemichi/japanese';
import { japaneseLine, japaneseRuns } from './cellLine';

interface Headword {
  text: string;
  /** A hint only: the brackets of 勉強（する） look just like a reading. */
  reading?: string;
}

/** `読[よ]み 切[き]る` or `食(た)べる`. A space before the kanji only marks where they start. */
const FURIGANA =
  / ?(?<![\p{sc=Han}ヶ\d])([\p{sc=Han}ヶ\d]+)(?:\[([^[\]\p{sc=Han}]*)\]|\(([ぁ-ゖァ-ー]+)\))/gu;
const BRACKETS = /[([【〔][^()[\]【】〔〕]*[)\]】〕]/g;
/** The さむい of `さむい (寒い)`. */
const KANA_BEFORE_ITS_SPELLING = /(?<![ぁ-ー])[ぁ-ー]+(?= *[([【〔] *[ぁ-ー]*\p{sc=Han})/gu;
/** As textbooks shorten them: 名, な形, 他動詞, 自五, 動II. */
const PART_OF_SPEECH =
  /^(?:(?:[いなイナ]?形容?|[名動副助自他]|接続|感動|連体|代名)詞?(?:[五一]段?|サ変?|する)?[I\d]*)+$/;
/** The everyday words that one of those short forms also spells. */
const SPELLED_LIKE_A_PART_OF_SPEECH = /^(な\W+名|ほか\W+他|かたち\W+形)\W*$/;
const SENTENCE_END = /[。!?]/;
const COMMA = /[、,]/;

function withoutPartsOfSpeech(line: string): string {
  if (SPELLED_LIKE_A_PART_OF_SPEECH.test(line)) return line;
  const rest = line.replace(BRACKETS, note =>
    hasKanji(note) && japaneseRuns(note).every(run => PART_OF_SPEECH.test(run)) ? ' ' : note,
  );
  // In `noun (名詞)` there is no other word for it to describe.
  return hasJapanese(rest) ? rest : line;
}

/** `猫、犬、りんご` is a list. `上手 じょうず` is one word and its reading. */
function isList(line: string): boolean {
  const runs = japaneseRuns(line);
  if (runs.filter(hasKanji).length > 1) return true;
  const hasCommasThroughout = line.split(COMMA).filter(hasJapanese).length === runs.length;
  return hasCommasThroughout && runs.length > (runs.some(isKatakana) ? 1 : 2);
}

/** The kana that is a word itself: not a reading, an ending in brackets or a part of a sentence. */
function wordsInKana(line: string): Set<string> {
  const outside = line.replace(KANA_BEFORE_ITS_SPELLING, '').replace(BRACKETS, ' ');
  if (!hasKanji(line)) return new Set(japaneseRuns(hasJapanese(outside) ? outside : line));
  if (SENTENCE_END.test(line) || !isList(outside)) return new Set();
  // One kana between words is a particle: 「犬」と「猫」.
  return new Set(japaneseRuns(outside).filter(run => run.length > 1));
}

export function headwordsIn(cell = ''): Headword[] {
  const line = withoutPartsOfSpeech(japaneseLine(cell));
  const written = line.replace(FURIGANA, '$1');
  const runs = japaneseRuns(written);
  const spoken = japaneseRuns(line.replace(FURIGANA, '$2$3'));
  const inKana = wordsInKana(written);
  const isReading = (run = ''): boolean => isKana(run) && !inKana.has(run);
  const firstReading = runs.find(isReading);

  return runs.flatMap((text, index): Headword[] => {
    if (!hasKanji(text)) return inKana.has(text) ? [{ text }] : [];
    if (isKana(spoken[index] ?? '')) return [{ text, reading: spoken[index] }];
    return [{ text, reading: isReading(runs[index + 1]) ? runs[index + 1] : firstReading }];
  });
}
