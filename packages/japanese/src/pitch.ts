export interface PitchPattern {
  morae: { text: string; high: boolean }[];
  /** Only the particle after the word tells 柿 [0] from 垣 [2]. */
  particleHigh: boolean;
}

/** The beats of a reading: じょ is one, and っ, ん and ー are one each. */
export function moraeOf(reading: string): string[] {
  return reading.match(/[^・][ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ]?/gu) ?? [];
}

/** Tokyo pitch. `drop` is the last high mora, counted from 1, or 0 when the pitch never falls. */
export function pitchPattern(reading: string, drop: number): PitchPattern {
  const isHigh = (position: number): boolean =>
    position === 1 ? drop === 1 : drop === 0 || position <= drop;
  return {
    morae: moraeOf(reading).map((text, index) => ({ text, high: isHigh(index + 1) })),
    particleHigh: drop === 0,
  };
}
