import { indexBy } from '../lists';
import { indexByForm } from './headwords';
import type { RankedWord } from './ranking';
import { isFitToOffer, isPlain } from './wordKinds';

const MOST_RELATED = 12;

/** The words that each entry refers to, then those that refer to it. `words` come common first. */
export function findRelated(words: readonly RankedWord[]): Map<RankedWord, RankedWord[]> {
  const referencesOf = (word: RankedWord): string[] =>
    word.senses.flatMap(sense => sense.seeAlso).map(reference => reference.replace(/・\d+$/, ''));
  const referring = words.filter(word => word.senses.some(sense => sense.seeAlso.length > 0));
  const forms = referring.flatMap(referencesOf).flatMap(each => [each, each.split('・')[0]]);
  const byForm = indexByForm(words, new Set(forms));

  function target(reference: string, from: RankedWord): RankedWord | undefined {
    // The dot also stands inside words, as in ア・ラ・カルト.
    const [form, reading] = byForm.has(reference) ? [reference] : reference.split('・');
    const candidates = (byForm.get(form) ?? []).filter(
      word => word !== from && (!reading || word.readings.some(({ text }) => text === reading)),
    );
    return candidates.find(word => word.text === form) ?? candidates[0];
  }

  const references = new Map(
    referring.map(word => [word, referencesOf(word).flatMap(each => target(each, word) ?? [])]),
  );
  // A rare word points to a common one to explain itself, which says little about the common one.
  const referringTo = indexBy(references.keys(), word =>
    isPlain(word) ? (references.get(word) ?? []).filter(other => word.common || !other.common) : [],
  );

  return new Map(
    [...references.keys(), ...referringTo.keys()].map(word => {
      const related = new Set([...(references.get(word) ?? []), ...(referringTo.get(word) ?? [])]);
      return [word, [...related].filter(isFitToOffer).slice(0, MOST_RELATED)];
    }),
  );
}
