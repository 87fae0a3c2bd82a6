import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import { isJoyo } from '../sources/kanjidic';
import type { Part } from '../sources/strokes';
import { fitToBox } from './fitToBox';
import type { ListedKanji } from './kanjiList';

interface RadicalName {
  radical: string;
  meaning: string;
}

type NamedPart = Part & { element: string };

/** A component is offered for browsing when at least this many jōyō kanji have it. */
const BROWSABLE_FROM = 5;

/** KanjiVG draws these three radicals only in the shape that Japan uses. */
const JAPANESE_SHAPES: Record<string, string | undefined> = { 戶: '戸', 辵: '辶', 靑: '青' };

const MEAT_RADICAL = 130;

/** Common components that KANJIDIC leaves unnamed, or names in a way that helps no learner. */
const PLAIN_NAMES: Record<string, string | undefined> = {
  '⻌': 'walk',
  '⺕': 'snout',
  '⺍': 'small',
  𧘇: 'clothes',
  龰: 'foot',
  礻: 'altar',
  攵: 'strike',
  月: 'moon',
  日: 'sun',
  又: 'again',
  里: 'village',
  申: 'say',
  寺: 'temple',
  列: 'row',
  且: 'also',
};

export function writeRadicals(
  connection: Connection,
  kanji: readonly ListedKanji[],
  names: readonly RadicalName[],
): void {
  // A kanji with no strokes is so rare that fonts often lack it too.
  const byRadical = indexBy(kanji, each => (each.drawing ? [each.radical] : []));
  const rows = names.map(({ radical, meaning }, index) => {
    const literal = JAPANESE_SHAPES[radical] ?? radical;
    return {
      number: index + 1,
      id: `r_${index + 1}`,
      literal,
      meaning,
      strokes: fitToBox(kanji.find(each => each.literal === literal)?.drawing?.strokes ?? []),
      kanji: literalsOf(byRadical.get(index + 1) ?? []),
    };
  });
  insertRows(connection, 'radicals', rows);
}

export function writeComponents(
  connection: Connection,
  kanji: readonly ListedKanji[],
  radicalNames: readonly RadicalName[],
): void {
  const drawn = kanji.filter(each => each.drawing);
  const meaningOf = componentMeanings(kanji, radicalNames);
  const occurrences = indexBy(
    drawn.flatMap(host => allParts(host.drawing?.parts).map(part => ({ host, part }))),
    ({ part }) => [part.element],
  );
  // A kanji counts as its own component, so that choosing 木 finds 木 too.
  const elementsOf = ({ literal, drawing }: ListedKanji): string[] => [
    ...(occurrences.has(literal) ? [literal] : []),
    ...allParts(drawing?.parts).map(part => part.element),
  ];

  const components = [...indexBy(drawn, elementsOf)].map(([literal, hosts]) => {
    const shapes = indexBy(occurrences.get(literal) ?? [], ({ part }) => [part.strokes.length]);
    const [usualShape] = cheapestFirst([...shapes.values()], shape => -shape.length);
    const [{ host, part }] = usualShape;
    const own = hosts.find(each => each.literal === literal)?.drawing?.strokes;
    const borrowed = part.strokes.map(index => host.drawing?.strokes[index] ?? '');
    return {
      literal,
      meaning: meaningOf(part),
      browsable: hosts.filter(isJoyo).length >= BROWSABLE_FROM,
      strokes: fitToBox(own?.length === borrowed.length ? own : borrowed),
      kanji: literalsOf(hosts),
    };
  });
  insertRows(connection, 'components', components);

  const kanjiParts = drawn.map(each => {
    const parts = new Map(mainParts(each.drawing?.parts).map(part => [part.element, part]));
    parts.delete(each.literal);
    // One stroke that happens to have a name, as the 丿 of 爪 has, explains nothing by itself.
    if ([...parts.values()].flatMap(part => part.strokes).length === 1) parts.clear();
    return {
      literal: each.literal,
      all_parts: [...new Set(elementsOf(each))].join(''),
      main_parts: [...parts].map(([literal, part]) => ({
        literal,
        meaning: isFlesh(part, each) ? 'flesh' : meaningOf(part),
      })),
    };
  });
  insertRows(connection, 'kanji_parts', kanjiParts);
}

/** The 月 of 胸 and 腕 is a flattened 肉. */
function isFlesh({ element }: NamedPart, host: ListedKanji): boolean {
  return element === '月' && host.radical === MEAT_RADICAL;
}

/** A few elements have no code point, and go by a catalogue number such as CDP-8BC4. */
function isNamed(part: Part): part is NamedPart {
  return [...(part.element ?? '')].length === 1;
}

function mainParts(parts: Part[] = []): NamedPart[] {
  return parts.flatMap(part => (isNamed(part) ? [part] : mainParts(part.parts)));
}

function allParts(parts: Part[] = []): NamedPart[] {
  return mainParts(parts).flatMap(part => [part, ...allParts(part.parts)]);
}

/** An everyday kanji keeps its meaning. Otherwise a radical's name is the plainer: "roof" for 宀. */
function componentMeanings(
  kanji: readonly ListedKanji[],
  radicalNames: readonly RadicalName[],
): (part: NamedPart) => string | null {
  const meaningsOf = (some: readonly ListedKanji[]): Map<string, string | undefined> =>
    new Map(some.map(each => [each.literal, each.meanings[0]?.replace(/ radical$/, '')]));
  const everyday = meaningsOf(kanji.filter(isJoyo));
  const rare = meaningsOf(kanji);
  const radicals = new Map(radicalNames.map(name => [name.radical, name.meaning]));

  return ({ element, original = element }) =>
    PLAIN_NAMES[element] ??
    everyday.get(element) ??
    radicals.get(element) ??
    everyday.get(original) ??
    radicals.get(original) ??
    rare.get(element) ??
    null;
}

function literalsOf(kanji: readonly ListedKanji[]): string {
  return kanji.map(each => each.literal).join('');
}
