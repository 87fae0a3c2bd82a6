import { hasJapanese } from '@fudemichi/japanese';
import type { Database } from '../../database';
import { resultsOf } from '../hits';
import type { Chip, WordResult } from '../results';
import { findCandidates, type Candidate } from './candidates';
import { chipFurigana } from './chipFurigana';
import { foldText, type FoldedText } from './foldedText';
import { piecesAt, type Piece } from './pieces';
import { BREAK, GRAMMAR_ROLES, joinCosts, ROLES, TAILS } from './roles';

export interface Sentence {
  chips: Chip[];
  /** Its words in order, without the particles and the copula. */
  words: WordResult[];
}

/** One way to read the text up to some place. */
interface Route {
  cost: number;
  tail: number;
  last?: Piece;
  before?: Route;
}

function cheapestBefore(routes: Route[], role: number): Route {
  return routes.reduce((best, route) =>
    route.cost + joinCosts[route.tail][role] < best.cost + joinCosts[best.tail][role]
      ? route
      : best,
  );
}

/** The cheapest reading of the whole text (Viterbi). From the left, 猫がいる would be 猫|がい|る. */
function cheapestPieces(folded: FoldedText, candidates: Map<string, Candidate[]>): Piece[] {
  const { length } = folded.text;
  const routesTo: Route[][] = Array.from({ length: length + 1 }, () => []);
  routesTo[0].push({ cost: 0, tail: TAILS.indexOf('break') });

  for (let start = 0; start < length; start++) {
    if (routesTo[start].length === 0) continue;
    for (const piece of piecesAt(folded, start, candidates)) {
      const before = cheapestBefore(routesTo[start], piece.role);
      const cost = before.cost + joinCosts[before.tail][piece.role] + piece.cost;
      const route = { cost, tail: piece.tail, last: piece, before };
      const rivals = routesTo[piece.end];
      const rival = rivals.findIndex(({ tail }) => tail === piece.tail);
      if (rival < 0) rivals.push(route);
      else if (cost < rivals[rival].cost) rivals[rival] = route;
    }
  }

  const pieces: Piece[] = [];
  let route: Route | undefined = cheapestBefore(routesTo[length], BREAK);
  for (; route?.last; route = route.before) pieces.push(route.last);
  return pieces.reverse();
}

export async function readSentence(db: Database, input: string): Promise<Sentence> {
  const folded = foldText(input);
  const pieces = cheapestPieces(folded, await findCandidates(db, folded.key)).filter(
    ({ start, end, role }) =>
      ROLES[role] === 'number' || hasJapanese(folded.text.slice(start, end)),
  );
  const hits = pieces.flatMap(piece => {
    if (!piece.candidate) return [];
    const [word, variant, sense] = piece.candidate;
    return [{ piece, word, variant, sense, endings: piece.endings }];
  });
  const results = await resultsOf(db, hits);
  const wordOf = new Map(hits.map(({ piece }, index) => [piece, results[index].word]));

  const characters = [...input];
  return {
    chips: pieces
      .map(piece => {
        const offset = folded.offsets[piece.start];
        const text = characters.slice(offset, folded.offsets[piece.end]).join('');
        const word = wordOf.get(piece) ?? null;
        const before = folded.text.charAt(piece.start - 1);
        const after = folded.text.slice(piece.end, piece.end + 2);
        return { text, offset, furigana: chipFurigana(word, { before, text, after }), word };
      })
      .filter(chip => chip.text),
    words: results.filter((_, index) => !GRAMMAR_ROLES.includes(ROLES[hits[index].piece.role])),
  };
}

/** The words of any text, in three statements. Punctuation, spaces and Latin text get no chip. */
export async function splitSentence(db: Database, text: string): Promise<Chip[]> {
  return (await readSentence(db, text)).chips;
}
