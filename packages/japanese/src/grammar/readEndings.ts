import { ENDINGS } from './endings';
import { RARE_ENDINGS } from './rareEndings';
import type { EndingTable, Root, Stage } from './stages';

export interface Inflection {
  /** Where in the text the chain of endings stops. */
  end: number;
  /** In order from the stem: "polite", "past". Empty for the dictionary form. */
  names: string[];
  rare: boolean;
}

/** An ending, joined to the silent ones before it, so that it adds text or ends the word. */
interface Step {
  text: string;
  next: Stage;
  names: string[];
  rare: boolean;
}

/** 食べさせられたくなかったです has six. The limit keeps させさせさせ… from running on. */
const MAX_NAMES = 8;

function stepsFrom(stage: Stage): Step[] {
  const stepsIn = (table: EndingTable, rare: boolean): Step[] =>
    (table[stage] ?? []).flatMap(([text, next, name]) => {
      const names = name ? [name] : [];
      if (text || next === 'end') return [{ text, next, names, rare }];
      return stepsFrom(next).map(step => ({
        ...step,
        names: [...names, ...step.names],
        rare: rare || step.rare,
      }));
    });
  return [...stepsIn(ENDINGS, false), ...stepsIn(RARE_ENDINGS, true)];
}

const indexedSteps = new Map<Stage, Record<string, Step[] | undefined>>();

/** A sentence tries thousands of stems, so each looks only at the endings with the right first kana. */
function stepsByFirstKana(stage: Stage): Record<string, Step[] | undefined> {
  let index = indexedSteps.get(stage);
  if (!index) {
    index = {};
    for (const step of stepsFrom(stage)) (index[step.text.charAt(0)] ??= []).push(step);
    indexedSteps.set(stage, index);
  }
  return index;
}

function isPlainer(a: Inflection, b: Inflection): boolean {
  return a.rare === b.rare ? a.names.length < b.names.length : b.rare;
}

/** Where a word with this root can end when its stem ends at `start`, each with its plainest reading. */
export function readEndings(text: string, start: number, root: Root): Inflection[] {
  const found: Inflection[] = [];

  function keep(inflection: Inflection): void {
    const rival = found.findIndex(({ end }) => end === inflection.end);
    if (rival < 0) found.push(inflection);
    else if (isPlainer(inflection, found[rival])) found[rival] = inflection;
  }

  function take(step: Step, { end, names, rare }: Inflection): void {
    if (!text.startsWith(step.text, end)) return;
    const longer = {
      end: end + step.text.length,
      names: names.concat(step.names),
      rare: rare || step.rare,
    };
    if (step.next === 'end') keep(longer);
    else if (longer.names.length < MAX_NAMES) follow(step.next, longer);
  }

  function follow(stage: Stage, soFar: Inflection): void {
    const steps = stepsByFirstKana(stage);
    steps['']?.forEach(step => take(step, soFar));
    steps[text[soFar.end]]?.forEach(step => take(step, soFar));
  }

  follow(root, { end: start, names: [], rare: false });
  return found;
}
