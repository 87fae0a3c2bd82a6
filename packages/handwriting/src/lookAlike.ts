import { placementOf } from './judge/attempt';
import { misfit } from './judge/misfit';
import { place } from './judge/placement';
import { measure } from './judge/trace';
import type { Model } from './model';
import { isFinished, type Writing } from './writing';

/** Look-alikes differ in their strokes' lengths and shapes. Places differ more from hand to hand. */
const PLACE_COUNTS = 0.2;
/**
 * A look-alike has to win even with its misfit multiplied by `share` and one of the rest added.
 * Kana vary more from hand to hand than kanji, and no hand tells the kana ロ from the kanji 口.
 */
const HANDICAP = { share: 1.1, kanji: 0, kana: 0.015, otherScript: 0.08 };

function handicapBetween(a: Model, b: Model): number {
  const both = a.literal + b.literal;
  if (/^\p{Script=Han}+$/u.test(both)) return HANDICAP.kanji;
  if (/^(\p{Script=Hiragana}+|\p{Script=Katakana}+)$/u.test(both)) return HANDICAP.kana;
  return HANDICAP.otherScript;
}

function meanMisfit(writing: Writing, model: Model): number {
  const placement = placementOf({ ...writing, model });
  const gaps = model.strokes.map((stroke, i) =>
    misfit(writing.traces[i], measure(place(stroke, placement)), PLACE_COUNTS),
  );
  return gaps.reduce((sum, gap) => sum + gap) / gaps.length;
}

/** The look-alike that the finished ink clearly fits better than the character that was asked for. */
export function findLookAlike(writing: Writing, lookAlikes: readonly Model[]): Model | null {
  if (!isFinished(writing)) return null;
  const { model } = writing;
  const [best] = lookAlikes
    .filter(other => other.strokes.length === model.strokes.length)
    .map(other => ({
      other,
      gap: meanMisfit(writing, other) * HANDICAP.share + handicapBetween(model, other),
    }))
    .sort((a, b) => a.gap - b.gap);
  return best && best.gap < meanMisfit(writing, model) ? best.other : null;
}
