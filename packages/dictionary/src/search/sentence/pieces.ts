/** Everything that can start at one place in a sentence, each with its cost. */
import { hasKatakana, readEndings, type Inflection } from '@fudemichi/japanese';
import { rootNumbered } from '../forms';
import type { Candidate } from './candidates';
import type { FoldedText } from './foldedText';
import { BREAK, ROLES, TAILS, tailOfInflection, tailOfRole, type Role } from './roles';

export interface Piece {
  start: number;
  end: number;
  role: number;
  tail: number;
  cost: number;
  candidate?: Candidate;
  endings?: string[];
}

/** ネコ for ねこ is common enough. てれび for テレビ is mostly chance. */
const AS_KATAKANA_COST = 35;
const AS_HIRAGANA_COST = 70;

const ENDING_COST = 6;
const RARE_ENDING_COST = 70;
/** These add one kana or none, so they fit by chance more than other endings do. */
const SHORT_ENDING_COSTS: Record<string, number | undefined> = {
  stem: 15,
  command: 30,
  potential: 20,
  'short causative': 45,
  'casual negative': 40,
  'literary negative': 20,
  'shows signs of': 20,
  'in advance': 15,
};

type Unknown = [pattern: RegExp, role: Role, cost: number];

/** What the dictionary lacks. A name in katakana is one word, and not several short ones. */
const UNKNOWN_WORDS: Unknown[] = [
  [/\d+([.,]\d+)*/y, 'number', 50],
  [/[a-z][a-z\d]*/y, 'noun', 80],
  [/[ァ-ヺ][ァ-ヺー]*/y, 'noun', 190],
  [/\p{Script=Han}/uy, 'noun', 170],
  [/[ぁ-ゖー]/y, 'noun', 220],
];

const BREAK_TAIL = TAILS.indexOf('break');

function costOf({ names, rare }: Inflection): number {
  return names.reduce(
    (cost, name) => cost + (SHORT_ENDING_COSTS[name] ?? ENDING_COST),
    rare ? RARE_ENDING_COST : 0,
  );
}

function unknownPiece(text: string, start: number): Piece {
  for (const [pattern, roleName, cost] of UNKNOWN_WORDS) {
    pattern.lastIndex = start;
    if (!pattern.test(text)) continue;
    const role = ROLES.indexOf(roleName);
    return { start, end: pattern.lastIndex, role, tail: tailOfRole[role], cost };
  }
  return { start, end: start + 1, role: BREAK, tail: BREAK_TAIL, cost: 0 };
}

export function piecesAt(
  { text, key }: FoldedText,
  start: number,
  candidates: Map<string, Candidate[]>,
): Piece[] {
  const pieces = [unknownPiece(text, start)];
  for (let end = start; end <= key.length; end++) {
    const found = candidates.get(key.slice(start, end));
    if (!found) {
      // One index may be only half of a character such as 𠮟.
      if (end === start + 1) continue;
      break;
    }
    const inKatakana = hasKatakana(text.slice(start, end));
    for (const candidate of found) {
      const [, , , root, role, katakana, wordCost] = candidate;
      let cost = wordCost;
      if (inKatakana !== (katakana === 1)) cost += inKatakana ? AS_KATAKANA_COST : AS_HIRAGANA_COST;

      if (root === 0) {
        pieces.push({ start, end, role, tail: tailOfRole[role], cost, candidate });
        continue;
      }
      for (const inflection of readEndings(text, end, rootNumbered(root))) {
        pieces.push({
          start,
          end: inflection.end,
          role,
          tail: tailOfInflection(inflection),
          cost: cost + costOf(inflection),
          candidate,
          endings: inflection.names,
        });
      }
    }
  }
  return pieces;
}
