export type ItemKind = 'char' | 'word' | 'phrase';

const CHARACTER_PREFIX = 'k_';
const WORD_PREFIX = 'w_';

export function characterId(literal: string): string {
  return CHARACTER_PREFIX + literal;
}

/** The character that an id such as `k_行` stands for. */
export function literalOf(id: string): string {
  return id.slice(CHARACTER_PREFIX.length);
}

export function itemKindOf(id: string): ItemKind {
  if (id.startsWith(CHARACTER_PREFIX)) return 'char';
  return id.startsWith(WORD_PREFIX) ? 'word' : 'phrase';
}
