import { kanaChart, type KanaScript } from '@fudemichi/japanese';
import { isJoyo, type Kanji } from '../sources/kanjidic';
import type { Drawing } from '../sources/strokes';
import { inkOverlap, kanaLikeness, kanjiLikeness, lookOf, type Look } from './likeness';

/** Only the kanji whose ink overlaps most are compared in full. */
const SHORTLIST = 150;
const USUAL_COUNT = 5;
const MOST = 8;

/** The least likeness that counts. Scripts are confused only where the shapes all but agree. */
const LEAST = { kanji: 0.5, pastUsualCount: 0.7, sameScript: 0.6, otherKana: 0.7, kanaKanji: 0.82 };

const VOICING_MARKS = ['\u3099', '\u309a'];

interface Match {
  literal: string;
  likeness: number;
}

const closestFirst = (a: Match, b: Match): number => b.likeness - a.likeness;

/** A head start for the kanji that a learner will meet: 待 is taken for 持 long before 峙. */
function headStartOf(kanji: Kanji): number {
  if (!isJoyo(kanji)) return 0;
  return kanji.grade === 8 ? 0.075 : 0.095;
}

function matchesByShape(look: Look, others: Look[], least: number): Match[] {
  return others
    .filter(other => other !== look)
    .map(other => ({ literal: other.literal, likeness: kanaLikeness(look, other) }))
    .filter(({ likeness }) => likeness >= least);
}

function matchesAmongKanji(look: Look, others: Look[]): Match[] {
  return others
    .filter(other => other !== look)
    .map(other => ({ other, ink: inkOverlap(look, other) }))
    .sort((a, b) => b.ink - a.ink)
    .slice(0, SHORTLIST)
    .map(({ other }) => ({ literal: other.literal, likeness: kanjiLikeness(look, other) }))
    .filter(({ likeness }) => likeness >= LEAST.kanji);
}

/** ば looks like ぱ, and like ぼ because は looks like ほ. */
function voicedLists(
  plain: string,
  lookAlikes: string[],
  drawings: Map<string, Drawing>,
): [string, string[]][] {
  const marked = (kana: string, mark: string): string => (kana + mark).normalize('NFC');
  // Leaves out ヷ and ヺ, which are no longer written.
  const isWritten = (kana: string): boolean => drawings.has(kana) && kana <= 'ヴ';
  const voiced = VOICING_MARKS.map(mark => marked(plain, mark));
  return VOICING_MARKS.flatMap((mark, i) => {
    const list = [voiced[1 - i], ...lookAlikes.map(kana => marked(kana, mark))];
    return isWritten(voiced[i]) ? [[voiced[i], list.filter(isWritten)]] : [];
  });
}

/** Each character's look-alikes, closest first. Some, such as く, have none. */
export function listLookAlikes(
  drawings: Map<string, Drawing>,
  kanjidic: Kanji[],
): Map<string, string[]> {
  const looksOf = (literals: string[]): Look[] =>
    literals.flatMap(literal => drawings.get(literal) ?? []).map(lookOf);
  const basicKana = (script: KanaScript): Look[] =>
    looksOf(kanaChart(script).basic.flatMap(row => row.flatMap(cell => cell?.text ?? [])));

  const scripts = [basicKana('hiragana'), basicKana('katakana')];
  const allKanji = looksOf(kanjidic.map(kanji => kanji.literal));
  const inUse = kanjidic.filter(kanji => kanji.grade !== null || kanji.frequency !== null);
  const headStarts = new Map(inUse.map(kanji => [kanji.literal, headStartOf(kanji)]));
  const kanjiInUse = allKanji.filter(look => headStarts.has(look.literal));
  const joyo = kanjiInUse.filter(look => headStarts.get(look.literal) !== 0);
  const favour = ({ literal, likeness }: Match): number =>
    likeness + (headStarts.get(literal) ?? 0);

  const kanaLists = scripts.flatMap((script, i) =>
    script.flatMap((look): [string, string[]][] => {
      const list = [
        ...matchesByShape(look, script, LEAST.sameScript),
        ...matchesByShape(look, scripts[1 - i], LEAST.otherKana),
        ...matchesByShape(look, joyo, LEAST.kanaKanji),
      ]
        .sort(closestFirst)
        .slice(0, USUAL_COUNT)
        .map(match => match.literal);
      return [[look.literal, list], ...voicedLists(look.literal, list, drawings)];
    }),
  );

  const kanjiLists = allKanji.map((look): [string, string[]] => [
    look.literal,
    [
      ...matchesAmongKanji(look, kanjiInUse),
      ...matchesByShape(look, scripts.flat(), LEAST.kanaKanji),
    ]
      .sort((a, b) => favour(b) - favour(a))
      .slice(0, MOST)
      .filter(({ likeness }, place) => place < USUAL_COUNT || likeness >= LEAST.pastUsualCount)
      .map(match => match.literal),
  ]);

  return new Map([...kanaLists, ...kanjiLists].filter(([, list]) => list.length > 0));
}
