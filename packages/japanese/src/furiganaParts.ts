/** A run of text, with the reading that stands above it when it has kanji. */
export interface FuriganaPart {
  text: string;
  reading?: string;
}

/** Joins neighbouring parts that have no reading, and drops empty ones. */
export function joinPlainParts(parts: FuriganaPart[]): FuriganaPart[] {
  const joined: FuriganaPart[] = [];
  for (const part of parts) {
    const last = joined[joined.length - 1];
    if (last && !last.reading && !part.reading) last.text += part.text;
    else if (part.text) joined.push({ ...part });
  }
  return joined;
}

/** 来る and 為る are the only verbs whose kanji changes its sound with the ending. */
function readingBefore(ending: string, { text, reading }: FuriganaPart): string | undefined {
  if (/[来來]/.test(text) && reading === 'く' && !/^(る|れば|りゃ)/.test(ending)) {
    return /^([いよられさずぬんね]|な[いかくけきさ])/.test(ending) && !ending.startsWith('なさい')
      ? 'こ'
      : 'き';
  }
  if (text === '為' && reading === 'す' && !/^(る|れば|りゃ)/.test(ending)) {
    return /^[れせ]/.test(ending) ? 'さ' : 'し';
  }
  return reading;
}

/** Furigana for 食べました from that of 食べる: the readings stay where the two texts agree. */
export function conjugatedFurigana(
  dictionaryForm: FuriganaPart[],
  surface: string,
): FuriganaPart[] {
  const parts: FuriganaPart[] = [];
  let rest = surface;
  for (const part of dictionaryForm) {
    if (!rest.startsWith(part.text)) break;
    rest = rest.slice(part.text.length);
    const isVerbStem = part === dictionaryForm[dictionaryForm.length - 2] && part.reading;
    parts.push(isVerbStem ? { ...part, reading: readingBefore(rest, part) } : part);
  }
  return joinPlainParts([...parts, { text: rest }]);
}
