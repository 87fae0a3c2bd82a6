import { joinPlainParts, type FuriganaPart } from './furiganaParts';
import { soundsOf } from './kanjiSounds';
import { hasKanji, isKana, toHiragana } from './script';

/** Places a reading over a word or a whole phrase. Null when the reading cannot be that text's. */
export type AlignFurigana = (text: string, reading: string) => FuriganaPart[] | null;

/** One character of the text. */
interface Letter {
  text: string;
  kind: 'kanji' | 'kana' | 'foreign' | 'punctuation';
  /** How it looks when the reading just repeats it. */
  repeated: string;
  /** What may stand above it, in hiragana. */
  sounds: string[];
}

/** A stretch of the text and the stretch of the reading that goes with it. */
interface Step {
  letters: number;
  kana: number;
  /** Whether the reading is shown. */
  ruby: boolean;
  cost: number;
}

interface Route {
  cost: number;
  step?: Step;
  rest?: Route;
}

/** A reading that the kanji do not explain, such as 大人 おとな, covers as few of them as it can. */
const GROUP_COST = 10;
const GROUP_LETTER_COST = 1;
/** Compounds are mostly made of pairs, so 行方不明 is 行方|不|明 and not 行|方不|明. */
const MID_PAIR_COST = 0.5;
/** Only breaks ties, towards readings of about two kana a kanji. */
const UNEVEN_COST = 0.001;

const NEVER_FIRST = 'ぁぃぅぇぉゃゅょっんー';
const COUNTER_MARKS = 'ヶヵケ';
const COUNTER_SOUNDS = ['か', 'が', 'こ'];

function kindOf(character: string): Letter['kind'] {
  if (isKana(character)) return 'kana';
  if (hasKanji(character) || '々〆〇'.includes(character)) return 'kanji';
  return /[\p{L}\p{N}\p{S}%％&＆@＠#＃]/u.test(character) ? 'foreign' : 'punctuation';
}

function singleSteps({ kind, repeated, sounds }: Letter, unread: string): Step[] {
  if (kind !== 'kanji' && unread.startsWith(repeated)) {
    return [{ letters: 1, kana: repeated.length, ruby: false, cost: 0 }];
  }
  if (kind === 'punctuation') return [{ letters: 1, kana: 0, ruby: false, cost: 0 }];
  if (/^[\p{P}\s]/u.test(unread)) return [{ letters: 0, kana: 1, ruby: false, cost: 0 }];
  return sounds
    .filter(sound => unread.startsWith(sound))
    .map(sound => ({ letters: 1, kana: sound.length, ruby: true, cost: 0 }));
}

/** Readings that span several letters. In a run of kanji they take two or more: 眼鏡, not 眼|鏡. */
function groupSteps(all: Letter[], at: number, unread: string): Step[] {
  const { kind } = all[at];
  if (kind === 'kana' || kind === 'punctuation' || NEVER_FIRST.includes(unread[0])) return [];
  const isInRun = (distance: number): boolean => all[at + distance]?.kind === kind;
  const startCost = GROUP_COST + (isInRun(-1) && !isInRun(-2) ? MID_PAIR_COST : 0);
  const longestReading = unread.search(/[^ぁ-ゖー]|$/);

  const steps: Step[] = [];
  for (let letters = isInRun(-1) || isInRun(1) ? 2 : 1; isInRun(letters - 1); letters++) {
    for (let kana = 1; kana <= longestReading; kana++) {
      const cost =
        startCost + GROUP_LETTER_COST * letters + UNEVEN_COST * (kana - 2 * letters) ** 2;
      steps.push({ letters, kana, ruby: true, cost });
    }
  }
  return steps;
}

/** Whatever 各 is read as in 各々, it is said twice. */
function splitRepeat(part: FuriganaPart): FuriganaPart[] {
  const [, kanji] = part.text.match(/^(.)々$/u) ?? [];
  const [, sound] = part.reading?.match(/^(.+)\1$/) ?? [];
  return kanji && sound ? [kanji, '々'].map(text => ({ text, reading: sound })) : [part];
}

function cheapestRoute(
  length: number,
  reading: string,
  stepsAt: (at: number, unread: string) => Step[],
): Route | null {
  const known = new Map<number, Route | null>();

  function routeFrom(at: number, unread: string): Route | null {
    if (at === length) return /^[\p{P}\s]*$/u.test(unread) ? { cost: 0 } : null;
    const place = unread.length * length + at;
    let best = known.get(place);
    if (best !== undefined) return best;

    best = null;
    for (const step of stepsAt(at, unread)) {
      if (best && step.cost >= best.cost) continue;
      const rest = routeFrom(at + step.letters, unread.slice(step.kana));
      if (rest && (!best || step.cost + rest.cost < best.cost)) {
        best = { cost: step.cost + rest.cost, step, rest };
      }
    }
    known.set(place, best);
    return best;
  }

  return routeFrom(0, toHiragana(reading));
}

function partsAlong(route: Route, letters: Letter[], reading: string): FuriganaPart[] {
  const parts: FuriganaPart[] = [];
  let at = 0;
  let read = 0;
  for (let { step, rest } = route; step && rest; { step, rest } = rest) {
    const covered = letters.slice(at, at + step.letters);
    const text = covered.map(letter => letter.text).join('');
    parts.push(step.ruby ? { text, reading: reading.slice(read, read + step.kana) } : { text });
    at += step.letters;
    read += step.kana;
  }
  return joinPlainParts(parts.flatMap(splitRepeat));
}

/** `readingsOf` gives a kanji's readings as KANJIDIC writes them: コウ, い.く, -ゆ.き. */
export function furiganaAligner(readingsOf: (kanji: string) => string[]): AlignFurigana {
  const known = new Map<string, Letter>();

  function soundsFor(character: string): string[] {
    if (COUNTER_MARKS.includes(character)) return COUNTER_SOUNDS;
    return hasKanji(character) ? soundsOf(readingsOf(character)) : [];
  }

  function letterOf(text: string): Letter {
    let letter = known.get(text);
    if (!letter) {
      letter = { text, kind: kindOf(text), repeated: toHiragana(text), sounds: soundsFor(text) };
      known.set(text, letter);
    }
    return letter;
  }

  return (text, reading) => {
    const letters = [...text].map((character, at, all) =>
      character === '々' && at > 0
        ? { ...letterOf(character), sounds: letterOf(all[at - 1]).sounds }
        : letterOf(character),
    );
    // The readings of its kanji explain nine words in ten, and those need no search for groups.
    const route =
      cheapestRoute(letters.length, reading, (at, unread) => singleSteps(letters[at], unread)) ??
      cheapestRoute(letters.length, reading, (at, unread) => [
        ...singleSteps(letters[at], unread),
        ...groupSteps(letters, at, unread),
      ]);
    return route && partsAlong(route, letters, reading);
  };
}
