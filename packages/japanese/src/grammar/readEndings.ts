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

const indexedSteps = new Map<Stage, Map<number, Step[]>>();

const NO_KANA = 0;
const firstKanaOf = ({ text }: Step): number => (text ? text.charCodeAt(0) : NO_KANA);

/** A sentence tries thousands of stems, so each looks only at the endings that fit the next kana. */
function stepsByFirstKana(stage: Stage): Map<number, Step[]> {
  let index = indexedSteps.get(stage);
  if (!index) {
    const steps = stepsFrom(stage);
    index = new Map(
      [...new Set(steps.map(firstKanaOf))].map(kana => [
        kana,
        steps.filter(step => [kana, NO_KANA].includes(firstKanaOf(step))),
      ]),
    );
    indexedSteps.set(stage, index);
  }
  return index;
}

function isPlainer(a: Inflection, b: Inflection): boolean {
  return a.rare === b.rare ? a.names.length < b.names.length : b.rare;
}

function keepPlainest(found: Inflection[], inflection: Inflection): void {
  const rival = found.findIndex(({ end }) => end === inflection.end);
  if (rival < 0) found.push(inflection);
  else if (isPlainer(inflection, found[rival])) found[rival] = inflection;
}

function follow(text: string, stage: Stage, soFar: Inflection, found: Inflection[]): void {
  const index = stepsByFirstKana(stage);
  const steps = index.get(text.charCodeAt(soFar.end)) ?? index.get(NO_KANA);
  if (!steps) return;
  for (const step of steps) {
    if (!text.startsWith(step.text, soFar.end)) continue;
    const longer = {
      end: soFar.end + step.text.length,
      names: soFar.names.concat(step.names),
      rare: soFar.rare || step.rare,
    };
    if (step.next === 'end') keepPlainest(found, longer);
    else if (longer.names.length < MAX_NAMES) follow(text, step.next, longer, found);
  }
}

/** Where a word with this root can end when its stem ends at `start`, each with its plainest reading. */
export function readEndings(text: string, start: number, root: Root): Inflection[] {
  const found: Inflection[] = [];
  follow(text, root, { end: start, names: [], rare: false }, found);
  return found;
}
