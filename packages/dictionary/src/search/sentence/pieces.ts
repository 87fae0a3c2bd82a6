/** Everything that can start at one place in a sentence, each with its cost. */
import { readEndings, type Inflection } from '@fudemichi/japanese';
import { costOfEndings } from '../endingCosts';
import { katakanaUse } from '../forms';
import type { Hit } from '../hits';
import type { Candidate } from './candidates';
import type { FoldedText } from './foldedText';
import {
  BREAK,
  JOINS_AFTER_BREAK,
  joinsAfterEndings,
  joinsAfterRole,
  ROLES,
  type Role,
} from './roles';

export interface Piece {
  start: number;
  end: number;
  role: number;
  /** What each role costs as the next word. */
  joins: number[];
  cost: number;
  /** None for punctuation, and for what the dictionary lacks. */
  hit?: Hit;
  endings?: string[];
}

/** By `katakanaUse`: てれび for テレビ is rare, ネコ for ねこ is common, and でジュール is chance. */
const OTHER_KANA_COSTS = [70, 35, 200];

/** Whoever writes with kanji would have written 隣, so their となり is と and なる. */
const AMONG_KANJI_COST = 25;

/** What these make often has an entry of its own, which says more: 大きさ, 分かりやすい, 思える. */
const WORD_MAKING_COSTS: Record<string, number | undefined> = {
  adverb: 10,
  potential: 70,
  noun: 65,
  'easy to': 70,
  'hard to': 70,
  'shows signs of': 45,
};

/** 行った is 行く, but after を it is nearly always 行う. */
const GOING_WITH_OBJECT_COST = 30;

type Unknown = [pattern: RegExp, role: Role, cost: number];

/** What the dictionary lacks. A name in katakana is one word, and not several short ones. */
const UNKNOWN_WORDS: Unknown[] = [
  [/\d+([.,]\d+)*/y, 'number', 50],
  [/[a-z][a-z\d]*/y, 'noun', 80],
  [/[ァ-ヺ][ァ-ヺー]*/y, 'noun', 190],
  // Few surnames are in the dictionary, and as 山 and 田 the name 山田 would be misread.
  [/\p{Script=Han}{2}(?=さん|くん|ちゃん|先生|[氏君様])/uy, 'noun', 115],
  [/\p{Script=Han}/uy, 'noun', 170],
  [/[ぁ-ゖー]/y, 'noun', 220],
];

function costOf(inflection: Inflection): number {
  return costOfEndings(inflection) + (WORD_MAKING_COSTS[inflection.names[0]] ?? 0);
}

function unknownPiece(text: string, start: number): Piece {
  for (const [pattern, roleName, cost] of UNKNOWN_WORDS) {
    pattern.lastIndex = start;
    if (!pattern.test(text)) continue;
    const role = ROLES.indexOf(roleName);
    return { start, end: pattern.lastIndex, role, joins: joinsAfterRole[role], cost };
  }
  return { start, end: start + 1, role: BREAK, joins: JOINS_AFTER_BREAK, cost: 0 };
}

export function piecesAt(
  { text, key, usesKanji }: FoldedText,
  start: number,
  candidates: Map<string, Candidate[]>,
): Piece[] {
  const pieces = [unknownPiece(text, start)];
  for (let end = start; end <= key.length; end++) {
    const found = candidates.get(key.slice(start, end));
    if (!found) break;
    if (found.length === 0) continue;
    const typedKatakana = katakanaUse(text.slice(start, end));
    for (const { hit, root, role, katakana, isSpelledOut, cost: wordCost } of found) {
      let cost = wordCost;
      if (isSpelledOut && usesKanji) cost += AMONG_KANJI_COST;
      if (typedKatakana !== katakana) cost += OTHER_KANA_COSTS[typedKatakana];
      if (root === 'iku' && text[start - 1] === 'を') cost += GOING_WITH_OBJECT_COST;

      if (!root) {
        pieces.push({ start, end, role, joins: joinsAfterRole[role], cost, hit });
        continue;
      }
      for (const inflection of readEndings(text, end, root)) {
        pieces.push({
          start,
          end: inflection.end,
          role,
          joins: joinsAfterEndings(inflection),
          cost: cost + costOf(inflection),
          hit,
          endings: inflection.names,
        });
      }
    }
  }
  return pieces;
}
