import { glossTerms, MAX_INDEXED_SENSES, meaningRowId } from '@fudemichi/dictionary';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import type { RankedWord } from '../words/ranking';
import { glossCost } from './costs';

const ASIDE = /\((?:[^()]|\([^()]*\))*\)/g;
const OPTIONAL_WORD = /\((\w+)\)/g;

/** "(Train) station" is found by "station" and by "train station". */
function termsOfGloss(gloss: string): string[] {
  const wordings = new Set([gloss, gloss.replace(OPTIONAL_WORD, '$1')]);
  return [...wordings].flatMap(wording => glossTerms(wording.replace(ASIDE, ' ')));
}

export function indexMeanings(connection: Connection, words: readonly RankedWord[]): void {
  const termsById = new Map<number, string>();
  for (const word of words) {
    word.senses.slice(0, MAX_INDEXED_SENSES).forEach((sense, senseIndex) => {
      sense.glosses.forEach((gloss, glossIndex) => {
        const id = meaningRowId(glossCost(word, sense, glossIndex), word.number, senseIndex);
        termsById.set(id, [termsById.get(id), ...termsOfGloss(gloss)].join(' '));
      });
    });
  }
  // FTS5 writes out its buffer whenever an id is lower than the one before.
  const ids = [...Float64Array.from(termsById.keys()).sort()];
  insertRows(
    connection,
    'word_meanings',
    ids.map(rowid => ({ rowid, terms: termsById.get(rowid) })),
  );
}
