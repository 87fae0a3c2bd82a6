/** How much less likely a word is for each ending that it has. */
import type { Inflection } from '@fudemichi/japanese';

const USUAL_COST = 6;
const RARE_COST = 70;

/** These add one kana or none, so many words look like them by chance: お父さん is not 落とさん. */
const SHORT_ENDING_COSTS: Record<string, number | undefined> = {
  stem: 15,
  command: 40,
  'short causative': 45,
  'casual negative': 40,
  'literary negative': 20,
  'casual if': 20,
};

export function costOfEndings({ names, rare }: Inflection): number {
  let cost = rare ? RARE_COST : 0;
  for (const name of names) cost += SHORT_ENDING_COSTS[name] ?? USUAL_COST;
  return cost;
}

export function mayBeChance({ names, rare }: Inflection): boolean {
  return rare || names.some(name => name in SHORT_ENDING_COSTS);
}
