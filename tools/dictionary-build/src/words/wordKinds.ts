/** Which words the app may put before a learner who did not search for them. */
import { isNameTag } from '@fudemichi/dictionary';
import type { Entry } from '../sources/jmdict';

const CRUDE_TAGS = ['vulg', 'X', 'derog', 'sens'];
const UNUSUAL_TAGS = ['arch', 'obs', 'rare', 'dated', 'hist', 'sl', 'net-sl', 'm-sl'];
const CASUAL_TAGS = ['col', 'fam', 'male', 'chn', 'ksb'];

/** JMdict tags what is rude to say, and not what is merely about sex. */
const CRUDE_ENGLISH =
  /\b(fuck|shit\b|bitch|asshole|bastard|cunt|whore|slut|porn|masturbat|rap(ed|ist)\b|have sex|sexual|erotic|lewd|genital|virginity|prostitut|penis|vagina|boobs|tits\b)/i;
const INSULT = /^(idiot|fool|stupid|damn)/;

/** JMdict leaves the best-known places untagged, and glosses them as "Kyoto (city, prefecture)". */
const PLACE = /^(Tokyo$|[A-Z][\w' -]+ (Prefecture|\(.*\b(city|prefecture|province|ward)\b))/;

export function isName({ senses }: Entry): boolean {
  return senses[0].tags.some(isNameTag);
}

export function isPlaceName({ senses }: Entry): boolean {
  return PLACE.test(senses[0].glosses[0]);
}

export function isCrudeEnglish(text: string): boolean {
  return CRUDE_ENGLISH.test(text);
}

export function isCrude({ senses: [{ tags, glosses }] }: Entry): boolean {
  return tags.some(tag => CRUDE_TAGS.includes(tag)) || isCrudeEnglish(glosses[0]);
}

export function isUnusual({ senses }: Entry): boolean {
  return senses[0].tags.some(tag => UNUSUAL_TAGS.includes(tag));
}

export function isFitToOffer(word: Entry): boolean {
  return !isName(word) && !isCrude(word);
}

/** Standard Japanese of today, which a teacher would set for practice. */
export function isPlain(word: Entry): boolean {
  const [{ tags, glosses }] = word.senses;
  return (
    isFitToOffer(word) &&
    !isUnusual(word) &&
    !isPlaceName(word) &&
    !tags.some(tag => CASUAL_TAGS.includes(tag)) &&
    !INSULT.test(glosses[0]) &&
    !glosses.some(isCrudeEnglish)
  );
}

/** A noun, verb, adjective or the like, as against a particle, an ending or a turn of phrase. */
export function standsByItself({ senses: [{ partsOfSpeech }] }: Entry): boolean {
  return /^(n|pn|num|int|adv.*|adj-(i|ix|na|no|pn)|v.+)$/.test(partsOfSpeech[0]);
}
