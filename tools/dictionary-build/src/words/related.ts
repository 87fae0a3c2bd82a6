import { indexBy } from '../lists';
import { indexByForm, isFitToOffer } from './headwords';
import type { RankedWord } from './ranking';

const MOST_RELATED = 12;

/** The words that each entry refers to, then those that refer to it. `words` come common first. */
export function findRelated(words: readonly RankedWord[]): Map<RankedWord, RankedWord[]> {
  const byForm = indexByForm(words);

  function target(reference: string, from: RankedWord): RankedWord | undefined {
    const withoutSense = reference.replace(/・\d+$/, '');
    // The dot also stands inside words, as in ア・ラ・カルト.
    const [form, reading] = byForm.has(withoutSense) ? [withoutSense] : withoutSense.split('・');
    const candidates = (byForm.get(form) ?? []).filter(
      word => word !== from && (!reading || word.readings.some(({ text }) => text === reading)),
    );
    return candidates.find(word => word.text === form) ?? candidates[0];
  }

  const referredBy = (word: RankedWord): RankedWord[] =>
    word.senses.flatMap(sense => sense.seeAlso).flatMap(each => target(each, word) ?? []);
  const referringTo = indexBy(words, referredBy);

  return new Map(
    words.map(word => {
      const related = new Set([...referredBy(word), ...(referringTo.get(word) ?? [])]);
      return [word, [...related].filter(isFitToOffer).slice(0, MOST_RELATED)];
    }),
  );
}
