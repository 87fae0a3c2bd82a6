import { toKatakana, toRomaji } from 'wanakana';
import { toHiragana } from './script';

export type KanaScript = 'hiragana' | 'katakana';

export interface KanaCell {
  text: string;
  romaji: string;
}

/** A gap, such as the missing "yi", is null. */
export type KanaRow = (KanaCell | null)[];

export interface KanaChart {
  basic: KanaRow[];
  voiced: KanaRow[];
  combinations: KanaRow[];
  small: KanaRow[];
}

const GAP = '・';
const BASIC =
  'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や・ゆ・よ らりるれろ わ・・・を ん・・・・';
const VOICED = 'がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ';
const SMALL = 'ぁぃぅぇぉ ゃ・ゅ・ょ ・・っ・・';
const COMBINING = 'きしちにひみりぎじびぴ';

const SMALL_KANA = 'ぁぃぅぇぉゃゅょっゎゕゖ';
const FULL_SIZE_KANA = 'あいうえおやゆよつわかけ';

/** These sound like じ, ず and お, so the prompt adds what is typed for them. */
const TWIN_PROMPTS: Record<string, string> = { ぢ: 'ji (di)', づ: 'zu (du)', を: 'o (wo)' };

/** Hepburn for one kana, or for a combination such as きゃ. A small kana reads as its full size. */
export function kanaRomaji(kana: string): string {
  const hiragana = toHiragana(kana);
  return toRomaji(FULL_SIZE_KANA[SMALL_KANA.indexOf(hiragana)] ?? hiragana);
}

/** What Practice asks for. No two kana of a script share a prompt. */
export function kanaPrompt(literal: string): string {
  if (literal === 'ー') return 'long vowel mark';
  if ('ゝヽ'.includes(literal)) return 'repeat mark';
  if ('ゞヾ'.includes(literal)) return 'voiced repeat mark';
  const hiragana = toHiragana(literal);
  if (SMALL_KANA.includes(hiragana)) return `small ${kanaRomaji(hiragana)}`;
  return TWIN_PROMPTS[hiragana] ?? kanaRomaji(hiragana);
}

export function kanaChart(script: KanaScript): KanaChart {
  const cell = (kana: string): KanaCell | null =>
    kana === GAP
      ? null
      : { text: script === 'katakana' ? toKatakana(kana) : kana, romaji: kanaRomaji(kana) };
  const rows = (table: string): KanaRow[] => table.split(' ').map(row => [...row].map(cell));

  return {
    basic: rows(BASIC),
    voiced: rows(VOICED),
    combinations: [...COMBINING].map(kana => [...'ゃゅょ'].map(small => cell(kana + small))),
    small: rows(SMALL),
  };
}
