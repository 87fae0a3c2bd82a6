import type { Character, Item } from '@fudemichi/dictionary';
import { kanaPrompt } from '@fudemichi/japanese';

const SCRIPT_NAMES = { hiragana: 'Hiragana', katakana: 'Katakana', kanji: 'Kanji' };

export function textOf(item: Item): string {
  return item.kind === 'char' ? item.literal : item.text;
}

export function scriptOf(character: Character): string {
  return SCRIPT_NAMES[character.type];
}

/** What an item means, in up to `most` glosses. A kana "means" its sound. */
export function meaningOf(item: Item, most = 1): string {
  if (item.kind === 'phrase') return item.translation;
  if (item.kind === 'char' && item.type !== 'kanji') return kanaPrompt(item.literal);
  return item.meanings.slice(0, most).join(', ') || 'no meaning listed';
}

/** The line under a character's meaning: a kanji's readings, or a kana's script. */
export function readingsOf(character: Character, mostOfEachKind = 1): string {
  if (character.type !== 'kanji') return scriptOf(character);
  const { onReadings, kunReadings } = character;
  const isAffix = (reading: string, index: number): boolean => index > 0 && reading.includes('-');
  return [onReadings, kunReadings]
    .map(readings => readings.filter((reading, index) => !isAffix(reading, index)))
    .flatMap(readings => readings.slice(0, mostOfEachKind))
    .join(' · ');
}

/** What to hand to the voice. It could misread a lone word, but needs a phrase's kanji to parse it. */
export function speechOf(item: Item): string {
  if (item.kind !== 'char') return item.kind === 'word' ? item.reading : item.text;
  return (item.kunReadings[0] ?? item.onReadings[0] ?? item.literal).replace(/[.-]/g, '');
}
