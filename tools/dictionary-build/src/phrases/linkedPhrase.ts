import type { Headword } from '../words/headwords';

export interface Link {
  start: number;
  end: number;
  word: Headword;
  /** The sense, counted from 1, that the phrase is known to be a good example of. */
  checkedSense: number | null;
}

/** Best first. */
export const QUALITIES = ['own', 'checked', 'unchecked', 'crude'] as const;

export interface LinkedPhrase {
  id: string;
  text: string;
  translation: string;
  /** As `packFurigana` writes it. */
  furigana: string;
  links: Link[];
  quality: (typeof QUALITIES)[number];
}

/** The phrases that each word is in. */
export function countUses(phrases: readonly LinkedPhrase[]): Map<Headword, number> {
  const uses = new Map<Headword, number>();
  for (const { links } of phrases) {
    for (const word of new Set(links.map(link => link.word))) {
      uses.set(word, (uses.get(word) ?? 0) + 1);
    }
  }
  return uses;
}
