/** The watches carry ports of this folder. After a change here, run `npm run test:watch`. */
import { sizeOf, type Stroke } from '../geometry';
import { attemptOf, type Sheet } from './attempt';
import { brokenLimit } from './limits';
import { winningRival } from './rivals';
import type { Reason, Verdict } from './verdict';

const TAP_SIZE = 0.015;
/** A rival with less misfit than this is surely what the learner drew, so it gives the best hint. */
const CONVINCING = 0.25;

function faultIn(sheet: Sheet, touch: Stroke): Reason | null {
  if (sizeOf(touch) < TAP_SIZE) return 'tap';
  const attempt = attemptOf(sheet, touch);
  const rival = winningRival(attempt);
  if (rival && rival.misfit < CONVINCING) return rival.reason;
  return brokenLimit(attempt) ?? rival?.reason ?? null;
}

export function judgeStroke(sheet: Sheet, touch: Stroke): Verdict {
  const reason = faultIn(sheet, touch);
  return reason ? { accepted: false, reason } : { accepted: true };
}
