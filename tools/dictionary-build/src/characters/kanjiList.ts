import { cheapestFirst } from '../lists';
import { isJoyo, type Kanji } from '../sources/kanjidic';
import type { Drawing } from '../sources/strokes';

export interface ListedKanji extends Kanji {
  /** 5 for N5. Every jōyō kanji has a level. */
  jlpt: number | null;
  drawing: Drawing | undefined;
}

/** Names of radicals, "Esq.", "(kokuji)", powers of ten and the old calendar's hours and signs. */
const NOISE =
  /\brad(ical|\.)\W.*\d|^[A-Z][a-z]+\.$|^\(kokuji\)$|\*\*|\d[AP]M|sign of (the \w+|Chinese zodiac)$|calendar sign/;

const UNRANKED = 3000;

/** KANJIDIC's kanji, common first, with their strokes and JLPT levels. */
export function listKanji(
  kanji: readonly Kanji[],
  drawings: ReadonlyMap<string, Drawing>,
  jlptLists: readonly { level: string; kanji: string }[],
): ListedKanji[] {
  const listed = kanji.map(each => {
    const drawing = drawings.get(each.literal);
    const list = jlptLists.find(level => level.kanji.includes(each.literal));
    return {
      ...each,
      drawing,
      // KANJIDIC counts a few, such as 謎, in another shape than the one that is drawn.
      strokeCount: drawing?.strokes.length ?? each.strokeCount,
      meanings: plainMeanings(each.meanings),
      jlpt: list ? Number(list.level) : placeInJlpt(each),
    };
  });
  return cheapestFirst(listed, rarity);
}

function plainMeanings(meanings: string[]): string[] {
  const plain = meanings.filter(meaning => !NOISE.test(meaning));
  // 氵 has no meaning but "water radical (no. 85)".
  const radicalNames = meanings.flatMap(
    meaning => /^(.+ radical)[^(]*\(n/.exec(meaning)?.[1] ?? [],
  );
  return [plain, radicalNames].find(some => some.length > 0) ?? meanings;
}

/** The JLPT lists leave out 172 jōyō kanji, among them 分 and 的. */
function placeInJlpt(kanji: Kanji): number | null {
  if (!isJoyo(kanji)) return null;
  const grade = kanji.grade ?? 0;
  const frequency = kanji.frequency ?? UNRANKED;
  if (grade <= 2 && frequency <= 100) return 5;
  if (grade <= 6 && frequency <= 450) return 3;
  return grade <= 6 && frequency <= 1200 ? 2 : 1;
}

function rarity(kanji: ListedKanji): number {
  const tier = [isJoyo(kanji), kanji.frequency ?? kanji.grade, kanji.drawing, true].findIndex(
    Boolean,
  );
  return tier * 2 * UNRANKED + (kanji.frequency ?? UNRANKED + kanji.strokeCount);
}
