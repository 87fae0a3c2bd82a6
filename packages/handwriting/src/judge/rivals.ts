/** A stroke can be near enough to the expected one and still be plainly something else. */
import type { Attempt } from './attempt';
import { misfit } from './misfit';
import { traceOf, type Trace } from './trace';
import type { Reason } from './verdict';

/** A rival has to win even with its misfit multiplied by `share` and one of the rest added. */
const HANDICAP = { share: 1.1, usual: 0.035, joined: 0.01, unfinished: 0.05 };
const UNFINISHED = { points: 14, leastLength: 0.24, mostSize: 0.8 };

interface Rival {
  reason: Reason;
  trace: Trace;
  handicap: number;
}

export interface Winner {
  reason: Reason;
  misfit: number;
}

function rival(reason: Reason, trace: Trace, handicap = HANDICAP.usual): Rival {
  return { reason, trace, handicap };
}

/** A dot is never unfinished. Nor is a full-sized stroke that lacks only its flick, as in こ. */
function mayBeUnfinished(drawn: Trace, expected: Trace): boolean {
  return (
    expected.length > UNFINISHED.leastLength && drawn.size < UNFINISHED.mostSize * expected.size
  );
}

function rivalsOf({ drawn, expected, written, later, joinedInPrint }: Attempt): Rival[] {
  const rivals = [
    rival('backwards', { ...expected, points: [...expected.points].reverse() }),
    ...later.map(trace => rival('comesLater', trace)),
    ...written.map(trace => rival('alreadyWritten', trace)),
  ];
  if (mayBeUnfinished(drawn, expected)) {
    const unfinished = traceOf(expected.points.slice(0, UNFINISHED.points));
    rivals.push(rival('tooShort', unfinished, HANDICAP.unfinished));
  }
  if (later.length > 0) {
    const joined = traceOf([...expected.points, ...later[0].points]);
    rivals.push(rival(joinedInPrint ? 'printedShape' : 'joined', joined, HANDICAP.joined));
  }
  return rivals;
}

/** The mistake that the drawn stroke fits best, if it clearly beats the expected stroke. */
export function winningRival(attempt: Attempt): Winner | null {
  const { drawn, expected, certainty } = attempt;
  let toBeat = misfit(drawn, expected, certainty);
  let winner: Winner | null = null;
  for (const { reason, trace, handicap } of rivalsOf(attempt)) {
    const gap = misfit(drawn, trace, certainty);
    const handicapped = gap * HANDICAP.share + handicap;
    if (handicapped < toBeat) {
      toBeat = handicapped;
      winner = { reason, misfit: gap };
    }
  }
  return winner;
}
