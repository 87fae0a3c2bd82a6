import type { FuriganaPart } from '@fudemichi/japanese';

/** Counters that start with an h. The first three take a b after さん and せん, the others a p. */
const VOICED_AFTER_N = ['本', '匹', '杯'];
const COUNTERS = [...VOICED_AFTER_N, '分', '歩', '発', '泊', '票', '品', '編'];

const DAKUTEN = '\u3099';
const HANDAKUTEN = '\u309A';

/** Tatoeba's index reads a counter as it stands alone, but ６本 is ろっぽん and ３本 is さんぼん. */
export function withCounterSounds(parts: readonly FuriganaPart[]): FuriganaPart[] {
  return parts.map((part, index) => {
    const { text, reading = '' } = part;
    if (index === 0 || !COUNTERS.includes(text) || !/^[はひふへほ]/.test(reading)) return part;
    const mark = markAfter(parts[index - 1].text.normalize('NFKC').replaceAll(',', ''), text);
    return { text, reading: (reading[0] + mark + reading.slice(1)).normalize('NFC') };
  });
}

function markAfter(number: string, counter: string): string {
  if (/(3|[1-9]0{3,})$/.test(number))
    return VOICED_AFTER_N.includes(counter) ? DAKUTEN : HANDAKUTEN;
  return /([168]|\d0)$/.test(number) || (counter === '分' && number.endsWith('4'))
    ? HANDAKUTEN
    : '';
}
