import { hasJapanese } from '@fudemichi/japanese';
import type { Database } from '../../database';
import type { Word } from '../../entries';
import { resultsOf, type Hit } from '../hits';
import type { Chip, WordResult } from '../results';
import { findCandidates, type Candidate } from './candidates';
import { chipFurigana } from './chipFurigana';
import { foldText, type FoldedText } from './foldedText';
import { piecesAt, type Piece } from './pieces';
import { BREAK, GRAMMAR_ROLES, JOINS_AFTER_BREAK, ROLES } from './roles';

export interface Sentence {
  chips: Chip[];
  /** Its words in order, without the particles and the copula. */
  words: WordResult[];
}

/** One way to read the text up to some place. */
interface Route {
  cost: number;
  /** What each role costs as the next word. */
  joins: number[];
  last?: Piece;
  before?: Route;
}

function cheapestBefore(routes: Route[], role: number): Route {
  let best = routes[0];
  for (const route of routes) {
    if (route.cost + route.joins[role] < best.cost + best.joins[role]) best = route;
  }
  return best;
}

/** The cheapest reading of the whole text (Viterbi). From the left, 猫がいる would be 猫|がい|る. */
function cheapestPieces(folded: FoldedText, candidates: Map<string, Candidate[]>): Piece[] {
  const { length } = folded.text;
  const routesTo: Route[][] = Array.from({ length: length + 1 }, () => []);
  routesTo[0].push({ cost: 0, joins: JOINS_AFTER_BREAK });

  for (let start = 0; start < length; start++) {
    if (routesTo[start].length === 0) continue;
    for (const piece of piecesAt(folded, start, candidates)) {
      const before = cheapestBefore(routesTo[start], piece.role);
      const cost = before.cost + before.joins[piece.role] + piece.cost;
      const route = { cost, joins: piece.joins, last: piece, before };
      const rivals = routesTo[piece.end];
      const rival = rivals.findIndex(({ joins }) => joins === piece.joins);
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
  const known = pieces.filter((piece): piece is Piece & { hit: Hit } => piece.hit !== undefined);
  const results = await resultsOf(
    db,
    known.map(({ hit: { word, variant, sense }, endings }) => ({ word, variant, sense, endings })),
  );
  const wordOf = new Map<Piece, Word>(known.map((piece, index) => [piece, results[index].word]));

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
    words: results.filter((_, index) => !GRAMMAR_ROLES.includes(ROLES[known[index].role])),
  };
}

/** The words of any text, in three statements. Punctuation, spaces and Latin text get no chip. */
export async function splitSentence(db: Database, text: string): Promise<Chip[]> {
  return (await readSentence(db, text)).chips;
}
