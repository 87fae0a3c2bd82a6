import { createHash } from 'node:crypto';
import type { OwnPhrase } from '../ownContent';
import type { LinkedPhrase } from './linkedPhrase';

const ID_LENGTH = 12;

export function linkOwnPhrases(phrases: readonly OwnPhrase[]): LinkedPhrase[] {
  return phrases.map(phrase => ({ ...phrase, id: idOf(phrase), quality: 'own', links: [] }));
}

/** It follows from the text alone, so a phrase may move between files or get a new translation. */
function idOf({ text }: OwnPhrase): string {
  return `p_${createHash('sha256').update(text).digest('hex').slice(0, ID_LENGTH)}`;
}
