/** In kana, a word that is usually in kanji may be there by chance: 待った in 糸がからまった. */
import { hasKanji, isKana } from '@fudemichi/japanese';
import type { Headword } from '../words/headwords';
import type { Link, LinkedPhrase } from './linkedPhrase';
import { tokensOf, type Token } from './tokenizer';

const LONGEST_BY_CHANCE = 4;

/** Keeps such a link only where the translation or the tokenizer bears it out. */
export async function withoutDoubtfulLinks(phrase: LinkedPhrase, links: Link[]): Promise<Link[]> {
  const inKana = links.filter(link => isKana(phrase.text.slice(link.start, link.end)));
  const unproven = inKana.filter(
    ({ word }) =>
      hasKanji(word.text) &&
      word.reading.length <= LONGEST_BY_CHANCE &&
      !isMeantIn(phrase.translation, word),
  );
  if (unproven.length === 0) return links;

  const tokens = await tokensOf(phrase.text);
  const doubtful = unproven.filter(link => !tokens.some(token => agree(token, link)));
  // The から that was cut off the same word goes with it.
  const cutTokens = tokens.filter(token => doubtful.some(link => overlap(token, link)));
  const cutOff = inKana.filter(
    link =>
      !isMeantIn(phrase.translation, link.word) && cutTokens.some(token => overlap(token, link)),
  );
  return links.filter(link => !cutOff.includes(link));
}

/** Whether the English has one of the word's main glosses: "waiting" for "to wait (for)". */
export function isMeantIn(translation: string, word: Headword): boolean {
  const english = ` ${translation.toLowerCase().replace(/[^a-z]+/g, ' ')}`;
  return word.senses[0].glosses
    .map(gloss => gloss.toLowerCase().replace(/^to | ?\(.*?\) ?/g, ''))
    .some(gloss => gloss.length > 1 && english.includes(` ${gloss}`));
}

function agree(token: Token, { start, word }: Link): boolean {
  return token.start === start && word.readings.some(({ text }) => text === token.dictionaryForm);
}

function overlap(token: Token, link: Link): boolean {
  return token.start < link.end && link.start < token.end;
}
