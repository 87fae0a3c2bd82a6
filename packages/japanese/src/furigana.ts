import { joinPlainParts, type FuriganaPart } from './furiganaParts';
import { soundsOf } from './kanjiSounds';
import { hasKanji, isKana, toHiragana } from './script';

/** Places a reading over a word or a whole phrase. Null when the reading cannot be that text's. */
export type AlignFurigana = (text: string, reading: string) => FuriganaPart[] | null;

type Kind = 'kanji' | 'kana' | 'foreign' | 'punctuation';

/** A stretch of the text and the stretch of the reading that goes with it. */
interface Step {
  characters: number;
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
const GROUP_CHARACTER_COST = 1;
/** Compounds are mostly made of pairs, so 行方不明 is 行方|不|明 and not 行|方不|明. */
const MID_PAIR_COST = 0.5;
/** Only breaks ties, towards readings of about two kana a kanji. */
const UNEVEN_COST = 0.001;

const NEVER_FIRST = 'ぁぃぅぇぉゃゅょっんー';
const COUNTER_MARKS = 'ヶヵケ';
const COUNTER_SOUNDS = ['か', 'が', 'こ'];

function kindOf(character: string): Kind {
  if (isKana(character)) return 'kana';
  if (hasKanji(character) || '々〆〇'.includes(character)) return 'kanji';
  return /[\p{L}\p{N}\p{S}%％&＆@＠#＃]/u.test(character) ? 'foreign' : 'punctuation';
}

/** Readings that span several characters. In a run of kanji they take two or more: 眼鏡, not 眼|鏡. */
function groupSteps(kinds: Kind[], at: number, sounds: string): Step[] {
  const kind = kinds[at];
  if (kind === 'kana' || kind === 'punctuation' || NEVER_FIRST.includes(sounds[0])) return [];
  const isAlone = kinds[at - 1] !== kind && kinds[at + 1] !== kind;
  const isMidPair = kinds[at - 1] === kind && kinds[at - 2] !== kind;
  const startCost = GROUP_COST + (isMidPair ? MID_PAIR_COST : 0);
  const longestReading = sounds.search(/[^ぁ-ゖー]|$/);

  const steps: Step[] = [];
  for (let characters = isAlone ? 1 : 2; kinds[at + characters - 1] === kind; characters++) {
    for (let kana = 1; kana <= longestReading; kana++) {
      const cost =
        startCost + GROUP_CHARACTER_COST * characters + UNEVEN_COST * (kana - 2 * characters) ** 2;
      steps.push({ characters, kana, ruby: true, cost });
    }
  }
  return steps;
}

function partsAlong(route: Route, characters: string[], reading: string): FuriganaPart[] {
  if (!route.step || !route.rest) return [];
  const { step } = route;
  const text = characters.slice(0, step.characters).join('');
  return [
    step.ruby ? { text, reading: reading.slice(0, step.kana) } : { text },
    ...partsAlong(route.rest, characters.slice(step.characters), reading.slice(step.kana)),
  ];
}

/** `readingsOf` gives a kanji's readings as KANJIDIC writes them: コウ, い.く, -ゆ.き. */
export function furiganaAligner(readingsOf: (kanji: string) => string[]): AlignFurigana {
  const knownSounds = new Map([...COUNTER_MARKS].map(mark => [mark, COUNTER_SOUNDS]));

  function soundsOfCharacter(character: string): string[] {
    const sounds =
      knownSounds.get(character) ?? (hasKanji(character) ? soundsOf(readingsOf(character)) : []);
    knownSounds.set(character, sounds);
    return sounds;
  }

  return (text, reading) => {
    const characters = [...text];
    const spoken = [...toHiragana(text)];
    const kinds = characters.map(kindOf);
    const allSounds = toHiragana(reading);
    const routes = new Map<number, Route | null>();

    function stepsFrom(at: number, sounds: string): Step[] {
      if (sounds.startsWith(spoken[at]) && kinds[at] !== 'kanji') {
        return [{ characters: 1, kana: spoken[at].length, ruby: false, cost: 0 }];
      }
      if (kinds[at] === 'punctuation') return [{ characters: 1, kana: 0, ruby: false, cost: 0 }];
      if (/^[\p{P}\s]/u.test(sounds)) return [{ characters: 0, kana: 1, ruby: false, cost: 0 }];

      return soundsOfCharacter(
        characters[at] === '々' && at > 0 ? characters[at - 1] : characters[at],
      )
        .filter(sound => sounds.startsWith(sound))
        .map(sound => ({ characters: 1, kana: sound.length, ruby: true, cost: 0 }))
        .concat(groupSteps(kinds, at, sounds));
    }

    function cheapestRoute(at: number, heard: number): Route | null {
      if (at === characters.length) {
        return /^[\p{P}\s]*$/u.test(allSounds.slice(heard)) ? { cost: 0 } : null;
      }
      const place = at * (allSounds.length + 1) + heard;
      let best = routes.get(place);
      if (best !== undefined) return best;

      best = null;
      for (const step of stepsFrom(at, allSounds.slice(heard))) {
        if (best && step.cost >= best.cost) continue;
        const rest = cheapestRoute(at + step.characters, heard + step.kana);
        if (rest && (!best || step.cost + rest.cost < best.cost)) {
          best = { cost: step.cost + rest.cost, step, rest };
        }
      }
      routes.set(place, best);
      return best;
    }

    const route = cheapestRoute(0, 0);
    return route && joinPlainParts(partsAlong(route, characters, reading));
  };
}
