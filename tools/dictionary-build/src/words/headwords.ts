import { isNameTag, isSearchOnly } from '@fudemichi/dictionary';
import { indexBy } from '../lists';
import type { Entry, Form, Reading } from '../sources/jmdict';

/** An entry with the form that it is shown under. */
export interface Headword extends Entry {
  text: string;
  reading: string;
  common: boolean;
}

export type Pair = [spelling: string, reading: string];

const COMMON_LISTS = ['news1', 'ichi1', 'spec1', 'spec2', 'gai1'];
const ODD_SPELLING_TAGS = ['rK', 'sK'];
const CRUDE_TAGS = ['vulg', 'X', 'derog', 'sens'];
const UNUSUAL_TAGS = ['arch', 'obs', 'rare', 'dated', 'hist', 'sl', 'net-sl', 'm-sl'];

export function toHeadword(entry: Entry): Headword {
  const spelling = usualSpelling(entry);
  const reading = spelling ? readingOf(entry, spelling.text) : entry.readings[0].text;
  const common = [...entry.spellings, ...entry.readings].some(form =>
    form.priorities.some(list => COMMON_LISTS.includes(list)),
  );
  return { ...entry, text: spelling?.text ?? reading, reading, common };
}

/** None for a word that is usually in kana, as する is, though JMdict files it under 為る. */
function usualSpelling({ spellings, senses }: Entry): Form | undefined {
  if (senses[0].tags.includes('uk')) return undefined;
  return spellings.find(({ tags }) => !tags.some(tag => ODD_SPELLING_TAGS.includes(tag)));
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

export function indexByForm<Word extends Entry>(words: readonly Word[]): Map<string, Word[]> {
  return indexBy(words, word => [...word.spellings, ...word.readings].map(form => form.text));
}

export function isName({ senses }: Entry): boolean {
  return senses[0].tags.some(isNameTag);
}

export function isCrude({ senses }: Entry): boolean {
  return senses[0].tags.some(tag => CRUDE_TAGS.includes(tag));
}

export function isUnusual({ senses }: Entry): boolean {
  return senses[0].tags.some(tag => UNUSUAL_TAGS.includes(tag));
}

/** Whether the app may put it before a learner who did not search for it. */
export function isFitToOffer(word: Entry): boolean {
  return !isName(word) && !isCrude(word);
}

/** A noun, verb, adjective or the like, as against a particle, an ending or a turn of phrase. */
export function standsByItself({ senses: [{ partsOfSpeech }] }: Entry): boolean {
  return /^(n|pn|num|int|adv.*|adj-(i|ix|na|no|pn)|v.+)$/.test(partsOfSpeech[0]);
}
