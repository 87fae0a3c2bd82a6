import type { ListedKanji } from '../characters/kanjiList';
import { indexBy } from '../lists';
import { isJoyo } from '../sources/kanjidic';
import { FIRST_UNITS } from './firstUnits';
import type { PlannedPath, PlannedUnit } from './plan';

const LARGEST_UNIT = 6;
const SMALLEST_SECTION = 10;
const SECONDARY_GRADE = 8;
const MEANINGS_IN_TITLE = 3;

interface Section {
  heading: string;
  kanji: ListedKanji[];
}

export function kanjiPaths(kanji: readonly ListedKanji[]): PlannedPath[] {
  const path = (
    series: PlannedPath['series'],
    key: string,
    title: string,
    belongs: (each: ListedKanji) => boolean,
  ): PlannedPath => {
    const id = `${series}-${key}`;
    const members = kanji.filter(each => each.drawing && belongs(each));
    return { id, series, title, units: unitsOf(id, members) };
  };
  return [
    ...[5, 4, 3, 2, 1].map(level =>
      path('jlpt', `n${level}`, `JLPT N${level}`, each => each.jlpt === level),
    ),
    ...[1, 2, 3, 4, 5, 6].map(year =>
      path('school', `${year}`, `School year ${year}`, each => each.grade === year),
    ),
    path('school', '7', 'Secondary school', each => each.grade === SECONDARY_GRADE),
  ];
}

function unitsOf(pathId: string, kanji: readonly ListedKanji[]): PlannedUnit[] {
  const byTopic = Object.entries(FIRST_UNITS[pathId] ?? {}).flatMap(([section, units]) =>
    units.map(([title, literals]) => ({ title, section, literals: [...literals] })),
  );
  const placed = new Set(byTopic.flatMap(unit => unit.literals));
  const others = kanji.filter(each => !placed.has(each.literal));
  return [...byTopic, ...unitsByShape(others)].map((unit, index) => ({
    id: `${pathId}-${index + 1}`,
    ...unit,
  }));
}

function unitsByShape(kanji: readonly ListedKanji[]): Omit<PlannedUnit, 'id'>[] {
  // Fewest strokes first puts each component before what is built from it. Kanji with the same
  // radical then stand together, so that a unit repeats a shape.
  const ordered = [...kanji].sort((a, b) => a.strokeCount - b.strokeCount || a.radical - b.radical);
  const forNames = ordered.filter(each => !isJoyo(each));
  return [...sectionsOf(ordered.filter(isJoyo), ''), ...sectionsOf(forNames, 'For names: ')]
    .flatMap(section => evenShares(section.kanji).map(share => ({ section, share })))
    .map(({ section, share }) => ({
      title: titleOf(share),
      section: section.heading,
      literals: share.map(each => each.literal),
    }));
}

/** A section for each stroke count, with thin ones joined: "1–3 strokes". */
function sectionsOf(ordered: readonly ListedKanji[], prefix: string): Section[] {
  const runs: ListedKanji[][] = [];
  let left = ordered.length;
  for (const sameCount of indexBy(ordered, each => [each.strokeCount]).values()) {
    const last = runs.at(-1);
    if (last && Math.min(last.length, left) < SMALLEST_SECTION) last.push(...sameCount);
    else runs.push(sameCount);
    left -= sameCount.length;
  }
  return runs.map(kanji => {
    const counts = new Set([kanji[0].strokeCount, kanji[kanji.length - 1].strokeCount]);
    return { heading: `${prefix}${[...counts].join('–')} strokes`, kanji };
  });
}

/** Thirteen kanji make units of 4, 4 and 5, and not of 6, 6 and 1. */
function evenShares(kanji: ListedKanji[]): ListedKanji[][] {
  const count = Math.ceil(kanji.length / LARGEST_UNIT);
  const edge = (index: number): number => Math.floor((index * kanji.length) / count);
  return Array.from({ length: count }, (_, index) => kanji.slice(edge(index), edge(index + 1)));
}

function titleOf(kanji: readonly ListedKanji[]): string {
  const meanings = new Set(kanji.flatMap(each => each.meanings[0]?.replace(/ \(.*/, '') ?? []));
  const title = [...meanings].slice(0, MEANINGS_IN_TITLE).join(', ');
  return title.charAt(0).toUpperCase() + title.slice(1);
}
