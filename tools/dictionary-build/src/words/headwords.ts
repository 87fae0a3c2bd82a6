import { isSearchOnly } from '@fudemichi/dictionary';
import { cheapestFirst, indexBy } from '../lists';
import type { Entry, Form, Reading, Sense } from '../sources/jmdict';

/** An entry with the form that it is shown under. */
export interface Headword extends Entry {
  text: string;
  reading: string;
  common: boolean;
}

export type Pair = [spelling: string, reading: string];

const COMMON_LISTS = ['news1', 'ichi1', 'spec1', 'spec2', 'gai1'];
const ODD_SPELLING_TAGS = ['rK', 'sK'];

export function toHeadword(entry: Entry): Headword {
  // する is usually in kana, though JMdict files it under 為る.
  const spelling = entry.senses[0].tags.includes('uk') ? undefined : mainSpelling(entry);
  const reading = spelling ? readingOf(entry, spelling.text) : usualKana(entry).text;
  const common = [...entry.spellings, ...entry.readings].some(form =>
    form.priorities.some(list => COMMON_LISTS.includes(list)),
  );
  const { sequence, spellings, readings } = entry;
  const text = spelling?.text ?? reading;
  const senses = spelling ? ownSensesFirst(entry.senses, [text, reading]) : entry.senses;
  return { sequence, spellings, readings, senses, text, reading, common };
}

/** The snapshot starts 砂 (sand) with "gold dust", which only the entry's 砂子 means. */
function ownSensesFirst(senses: Sense[], pair: Pair): Sense[] {
  const isOwn = ({ onlyFor }: Sense): boolean =>
    onlyFor.length === 0 || pair.some(form => onlyFor.includes(form));
  return isOwn(senses[0]) ? senses : cheapestFirst(senses, sense => (isOwn(sense) ? 0 : 1));
}

export function mainSpelling({ spellings }: Entry): Form | undefined {
  return spellings.find(({ tags }) => !tags.some(tag => ODD_SPELLING_TAGS.includes(tag)));
}

/** The snapshot may list a rarer way first, as with チョット before ちょっと. */
function usualKana({ readings }: Entry): Reading {
  const [first] = readings;
  const basic = readings.find(({ priorities }) => priorities.includes('ichi1'));
  const listed = readings.find(({ priorities }) => priorities.length > 0);
  return (first.standsAlone ? listed : basic) ?? first;
}

export function belongsTo(reading: Reading, spelling: string): boolean {
  return (
    !reading.standsAlone && (reading.onlyFor.length === 0 || reading.onlyFor.includes(spelling))
  );
}

export function readingOf({ readings }: Entry, spelling: string): string {
  const usual = readings.find(each => belongsTo(each, spelling) && !isSearchOnly(each.tags));
  return (usual ?? readings[0]).text;
}

/** Each way to write the word with each way to read that. Kana that are written stand for both. */
export function pairsOf(word: Headword): Pair[] {
  const inKana = word.text === word.reading || word.senses.some(({ tags }) => tags.includes('uk'));
  return word.readings.flatMap(reading =>
    [
      ...word.spellings.filter(({ text, tags }) => belongsTo(reading, text) || isSearchOnly(tags)),
      ...(inKana || reading.standsAlone ? [reading] : []),
    ].map((spelling): Pair => [spelling.text, reading.text]),
  );
}

/** The words that have each of the wanted spellings and readings. */
export function indexByForm<Word extends Entry>(
  words: readonly Word[],
  wanted: ReadonlySet<string>,
): Map<string, Word[]> {
  return indexBy(words, word =>
    [...word.spellings, ...word.readings].map(form => form.text).filter(text => wanted.has(text)),
  );
}
