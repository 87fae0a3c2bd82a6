import { ENDINGS } from './endings';
import { RARE_ENDINGS } from './rareEndings';
import type { Ending, EndingTable, Root, Stage } from './stages';
import { VERB_STEMS } from './verbStems';

const STANDARD_ENDINGS: EndingTable = { ...VERB_STEMS, ...ENDINGS };

/** 食べさせられたくなかったです has six. The limit keeps させさせさせ… from running on. */
const MAX_NAMES = 7;

export interface Inflection {
  /** Where in the text the chain of endings stops. */
  end: number;
  /** In order from the stem: "polite", "past". Empty for the dictionary form. */
  names: string[];
  rare: boolean;
}

/** Every chain of endings that can be read from `start`, after a stem with this root. */
export function readEndings(text: string, start: number, root: Root): Inflection[] {
  const found: Inflection[] = [];

  function follow(endings: Ending[] = [], at: number, names: string[], rare: boolean): void {
    for (const ending of endings) {
      if (!text.startsWith(ending[0], at)) continue;
      const [kana, next, name] = ending;
      const end = at + kana.length;
      const chain = name ? [...names, name] : names;
      if (next === 'end') {
        found.push({ end, names: chain, rare });
      } else if (chain.length < MAX_NAMES) {
        follow(STANDARD_ENDINGS[next], end, chain, rare);
        follow(RARE_ENDINGS[next], end, chain, true);
      }
    }
  }

  follow([['', root]], start, [], false);
  return found;
}

/** The standard endings that have these names. "Polite" goes wherever the grammar puts it. */
export function writeEndings(stage: Stage, names: string[]): string | null {
  if (stage === 'end') return names.length === 0 ? '' : null;
  for (const [kana, next, name] of STANDARD_ENDINGS[stage] ?? []) {
    const wanted = name === 'polite' ? names.indexOf(name) : 0;
    if (name && !name.split(' or ').includes(names[wanted])) continue;
    const rest = writeEndings(next, name ? names.filter((_, index) => index !== wanted) : names);
    if (rest !== null) return kana + rest;
  }
  return null;
}
