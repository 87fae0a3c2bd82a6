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

/** "(Train) station" is found by "station" and by "train station". */
function wordingsOf(gloss: string): string[][] {
  if (!gloss.includes('(')) return [englishWords(gloss)];
  const wordings = new Set([gloss, gloss.replace(OPTIONAL_WORD, '$1')]);
  return [...wordings].map(wording => englishWords(wording.replace(ASIDE, ' ')));
}

function termsOf(gloss: string, { partsOfSpeech }: Sense): string {
  const terms: string[] = [];
  for (const words of wordingsOf(gloss)) {
    terms.push(...glossTerms(words));
    if (partsOfSpeech.includes('vs')) terms.push(...verbTerms(words));
  }
  return terms.join(' ');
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
  function add(cost: number, senseIndex: number, terms: string): void {
    const rowid = meaningRowId(cost, word.number, senseIndex);
    const last = rows[rows.length - 1];
    if (last?.rowid === rowid) last.terms += ` ${terms}`;
    else rows.push({ rowid, terms });
  }

  const senses = word.senses.slice(0, MAX_INDEXED_SENSES);
  word.plainEnglish?.map(englishWords).forEach((english, place) => {
    add(PLAIN_ENGLISH_COST + place, senseWith(english, senses), glossTerms(english).join(' '));
  });
  senses.forEach((sense, senseIndex) => {
    const cost = senseCost(word, senseIndex);
    sense.glosses.forEach((gloss, place) => {
      add(cost + glossCost(place), senseIndex, termsOf(gloss, sense));
    });
  });
  return rows;
}

export function indexMeanings(connection: Connection, words: readonly RankedWord[]): void {
  // FTS5 writes out its buffer whenever an id is lower than the one before.
  const rows = words.flatMap(rowsOf).sort((a, b) => a.rowid - b.rowid);
  insertRows(connection, 'word_meanings', rows);
}
