import {
  englishWords,
  glossTerms,
  MAX_INDEXED_SENSES,
  meaningRowId,
  verbTerms,
} from '@fudemichi/dictionary';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import type { Sense } from '../sources/jmdict';
import type { RankedWord } from '../words/ranking';
import { glossCost, senseCost } from './costs';

interface MeaningRow {
  rowid: number;
  terms: string;
}

const ASIDE = /\((?:[^()]|\([^()]*\))*\)/g;
const OPTIONAL_WORD = /\((\w+)\)/g;

/** Well under that of any gloss, so that it leads for "ran" as it does for "run". */
const PLAIN_ENGLISH_COST = 40;
/** "To freeze" is 凍る before 凍結する. */
const NOUN_AS_VERB_COST = 12;

/** "(Train) station" is found by "station" and by "train station". */
function wordingsOf(gloss: string): string[][] {
  if (!gloss.includes('(')) return [englishWords(gloss)];
  const wordings = new Set([gloss, gloss.replace(OPTIONAL_WORD, '$1')]);
  return [...wordings].map(wording => englishWords(wording.replace(ASIDE, ' ')));
}

/** The result for "month" shows that sense of 月, and not "moon". */
function senseWith(english: string[], senses: Sense[]): number {
  const hasAll = (gloss: string): boolean =>
    wordingsOf(gloss).some(words => english.every(word => words.includes(word)));
  return Math.max(
    senses.findIndex(({ glosses }) => glosses.some(hasAll)),
    0,
  );
}

function rowsOf(word: RankedWord): MeaningRow[] {
  const rows: MeaningRow[] = [];
  function add(cost: number, senseIndex: number, terms: string[]): void {
    const rowid = meaningRowId(cost, word.number, senseIndex);
    const row = rows.find(each => each.rowid === rowid);
    if (row) row.terms += ` ${terms.join(' ')}`;
    else rows.push({ rowid, terms: terms.join(' ') });
  }

  const senses = word.senses.slice(0, MAX_INDEXED_SENSES);
  word.plainEnglish?.map(englishWords).forEach((english, place) => {
    add(PLAIN_ENGLISH_COST + place, senseWith(english, senses), glossTerms(english));
  });
  senses.forEach((sense, senseIndex) => {
    const costOfSense = senseCost(word, senseIndex);
    sense.glosses.forEach((gloss, place) => {
      const cost = costOfSense + glossCost(gloss, place);
      const wordings = wordingsOf(gloss);
      add(cost, senseIndex, wordings.flatMap(glossTerms));
      if (sense.partsOfSpeech.includes('vs')) {
        add(cost + NOUN_AS_VERB_COST, senseIndex, wordings.flatMap(verbTerms));
      }
    });
  });
  return rows;
}

export function indexMeanings(connection: Connection, words: readonly RankedWord[]): void {
  // FTS5 writes out its buffer whenever an id is lower than the one before.
  const rows = words.flatMap(rowsOf).sort((a, b) => a.rowid - b.rowid);
  insertRows(connection, 'word_meanings', rows);
}
