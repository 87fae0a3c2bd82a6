import { toKana } from 'wanakana';
import { moraeOf } from './pitch';
import { isKana } from './script';

/** Romaji loses detail, so one typed mora can stand for several in kana. */
export interface MoraChoices {
  /** As right as each other: "zu" is ず or づ. */
  exact: string[];
  /** Right only if the typist left something out: the "to" of "tokyo" is とう. */
  guessed: string[];
}

export interface Romaji {
  /** What the letters spell: いく for "iku". */
  kana: string;
  morae: MoraChoices[];
}

const LONG_MARK = '[\u0302\u0304]';

/** Spellings that WanaKana, which reads as a keyboard does, would get wrong. */
const RESPELLINGS: [RegExp, string][] = [
  [new RegExp(`o${LONG_MARK}`, 'g'), 'ou'], // tōkyō
  [new RegExp(`([aiue])${LONG_MARK}`, 'g'), '$1$1'],
  [/oh(?![aiueoy])/g, 'ou'], // ohsaka
  [/m(?=[bpm])/g, 'n'], // shimbun
  [/tch/g, 'cch'], // matcha
  [/dzu/g, 'du'], // tsudzuku
  [/n[-’ ]/g, "n'"], // kin-en
  [/nn(?![aiueoy])'?/g, "n'"], // konnnichiha
  [/ /g, ''],
];

const SAME_SOUND: Record<string, string> = {
  ず: 'づ',
  じ: 'ぢ',
  じゃ: 'ぢゃ',
  じゅ: 'ぢゅ',
  じょ: 'ぢょ',
  ぢ: 'でぃ',
  ー: '', // The hyphen of "o-kane" only divides.
};

/** Romaji spells these as they sound: "konnichiwa". */
const PARTICLES: Record<string, string> = { わ: 'は', お: 'を', え: 'へ' };

/** The "ti" of "pātī" is not the keyboard's ち. */
const LOANWORD_SOUNDS: Record<string, string> = {
  ち: 'てぃ',
  つ: 'とぅ',
  づ: 'どぅ',
  を: 'うぉ',
};

/** Without its apostrophe, the n of "kin'en" joins the next vowel. */
const WITHOUT_N: Record<string, string> = {
  な: 'あ',
  に: 'い',
  ぬ: 'う',
  ね: 'え',
  の: 'お',
  にゃ: 'や',
  にゅ: 'ゆ',
  にょ: 'よ',
};

/** The kana of each vowel, and those that make it long. */
const LENGTHENERS: [RegExp, string][] = [
  [/[あかがさざただなはばぱまやらわゃぁ]$/, 'あー'],
  [/[いきぎしじちぢにひびぴみりぃ]$/, 'いー'],
  [/[うくぐすずつづぬふぶぷむゆるゅぅ]$/, 'うー'],
  [/[えけげせぜてでねへべぺめれぇ]$/, 'いえー'],
  [/[おこごそぞとどのほぼぽもよろをょぉ]$/, 'うおー'],
];

function lengthenersOf(mora = ''): string[] {
  return [...(LENGTHENERS.find(([vowel]) => vowel.test(mora))?.[1] ?? '')];
}

function choicesAt(morae: string[], index: number, hasLongMarks: boolean): MoraChoices {
  const [before, mora, after] = [morae[index - 1], morae[index], morae[index + 1]];
  const exact = mora in SAME_SOUND ? [mora, SAME_SOUND[mora]] : [mora];
  const guessed = mora in LOANWORD_SOUNDS ? [LOANWORD_SOUNDS[mora]] : [];
  if (mora in PARTICLES) {
    if (before) guessed.push(PARTICLES[mora]);
    else if (!after) exact.push(PARTICLES[mora]);
  }
  if (mora in WITHOUT_N) {
    // On a keyboard "nn" is just ん, so "tenninn" is てんいん.
    if (before === 'ん') exact.push(WITHOUT_N[mora]);
    else if (before) guessed.push(`ん${WITHOUT_N[mora]}`);
  }

  const longVowels = lengthenersOf(before);
  if (longVowels.includes(mora)) {
    for (const kana of longVowels.filter(other => other !== mora)) {
      (hasLongMarks || (kana === 'ー' && mora !== 'い') ? exact : guessed).push(kana);
    }
  } else if (!lengthenersOf(mora).includes(after)) {
    const short = [...exact, ...guessed];
    guessed.push(...lengthenersOf(mora).flatMap(long => short.map(kana => kana + long)));
  }
  return { exact, guessed };
}

/** Reads Hepburn, Kunrei or keyboard romaji. Null when the text is none of them, as "cat" is not. */
export function readRomaji(text: string): Romaji | null {
  const letters = text.toLowerCase().normalize('NFD');
  // A keyboard reads "cake" as かけ, but no one who means かけ types that.
  if (!/^[a-z]/.test(letters) || /c[aiueo]/.test(letters)) return null;
  const kana = toKana(RESPELLINGS.reduce((typed, [from, to]) => typed.replace(from, to), letters));
  if (!isKana(kana)) return null;

  const hasLongMarks = new RegExp(LONG_MARK).test(letters);
  return { kana, morae: moraeOf(kana).map((_, index, all) => choicesAt(all, index, hasLongMarks)) };
}

/** わたしはいく for "watashi wa iku". Null unless every word of the text is romaji. */
export function readRomajiSentence(text: string): string | null {
  const words = text.split(/[\s,.!?]+/).filter(Boolean);
  let sentence = '';
  for (const word of words) {
    const kana = readRomaji(word)?.kana;
    if (!kana) return null;
    sentence += PARTICLES[kana] ?? kana;
  }
  return words.length > 1 ? sentence : null;
}
