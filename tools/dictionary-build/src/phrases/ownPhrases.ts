import { createHash } from 'node:crypto';
import {
  furiganaWithin,
  packFurigana,
  splitSentence,
  unpackFurigana,
  type Database,
} from '@fudemichi/dictionary';
import { hasKanji, toHiragana } from '@fudemichi/japanese';
import { indexBy } from '../lists';
import type { OwnPhrase } from '../ownContent';
import type { Headword } from '../words/headwords';
import { isMeantIn, withoutDoubtfulLinks } from './doubtfulLinks';
import type { Link, LinkedPhrase } from './linkedPhrase';

const ID_LENGTH = 12;

/** The id follows from the text alone, so a phrase may move between files or be translated anew. */
export function toUnlinkedPhrase({ text, translation, furigana }: OwnPhrase): LinkedPhrase {
  const id = `p_${createHash('sha256').update(text).digest('hex').slice(0, ID_LENGTH)}`;
  return { id, text, translation, furigana: packFurigana(furigana), quality: 'own', links: [] };
}

/** Our own phrases have no index, so they are split as a pasted sentence is. */
export function ownPhraseLinker(
  db: Database,
  ids: ReadonlyMap<Headword, string>,
): (phrase: LinkedPhrase) => Promise<Link[]> {
  const byId = new Map([...ids].map(([word, id]) => [id, word]));
  const commonByForm = indexBy(ids.keys(), word => (word.common ? [word.text, word.reading] : []));

  return async phrase => {
    const parts = unpackFurigana(phrase.text, phrase.furigana);
    const links = (await splitSentence(db, phrase.text)).flatMap(chip => {
      const guess = byId.get(chip.word?.id ?? '');
      if (!guess) return [];
      const start = [...phrase.text].slice(0, chip.offset).join('').length;
      const end = start + chip.text.length;

      // The splitter cannot tell 方(かた) from 方(ほう), or はし (bridge) from はし (chopsticks).
      // The phrase's reading settles the first, and its translation the second.
      const sounds = furiganaWithin({ start, end }, parts).map(part => part.reading ?? part.text);
      const rivals = (form: string): Headword[] => [guess, ...(commonByForm.get(form) ?? [])];
      const better = hasKanji(chip.text)
        ? rivals(guess.text).find(each => canBeRead(each, sounds.join('')))
        : rivals(guess.reading).find(
            each => isSameKind(each, guess) && isMeantIn(phrase.translation, each),
          );
      return { start, end, word: better ?? guess, checkedSense: null };
    });
    return withoutDoubtfulLinks(phrase, links);
  };
}

function isSameKind(a: Headword, b: Headword): boolean {
  return a.senses[0].partsOfSpeech[0] === b.senses[0].partsOfSpeech[0];
}

function canBeRead(word: Headword, sounds: string): boolean {
  const conjugates = word.senses[0].partsOfSpeech.some(code => /^(v[15k]|adj-i)/.test(code));
  return word.readings.some(({ text }) =>
    toHiragana(sounds).startsWith(conjugates ? text.slice(0, -1) : text),
  );
}
