import { childrenNamed, readXmlRecords, textsNamed, type XmlElement } from './xml';

export interface Kanji {
  literal: string;
  strokeCount: number;
  /** Its classical radical, 1 to 214. */
  radical: number;
  /** 1 to 6 are the years of primary school, 8 the other jōyō kanji, 9 and 10 are for names. */
  grade: number | null;
  /** Its place among the 2,500 that newspapers use most. */
  frequency: number | null;
  meanings: string[];
  onReadings: string[];
  kunReadings: string[];
}

export function readKanjidic(file: string): Promise<Kanji[]> {
  return readXmlRecords(file, 'character', toKanji);
}

export function isJoyo({ grade }: Kanji): boolean {
  return grade !== null && grade <= 8;
}

function toKanji(character: XmlElement): Kanji {
  const [misc] = childrenNamed(character, 'misc');
  const [radicals] = childrenNamed(character, 'radical');
  const [group] = childrenNamed(childrenNamed(character, 'reading_meaning')[0], 'rmgroup');
  return {
    literal: textsNamed(character, 'literal')[0],
    strokeCount: Number(textsNamed(misc, 'stroke_count')[0]),
    radical: Number(textsWhere(radicals, 'rad_value', 'rad_type', 'classical')[0]),
    grade: textsNamed(misc, 'grade').map(Number)[0] ?? null,
    frequency: textsNamed(misc, 'freq').map(Number)[0] ?? null,
    // The English meanings are those that name no language.
    meanings: textsWhere(group, 'meaning', 'm_lang', undefined),
    onReadings: textsWhere(group, 'reading', 'r_type', 'ja_on'),
    kunReadings: textsWhere(group, 'reading', 'r_type', 'ja_kun'),
  };
}

function textsWhere(
  parent: XmlElement | undefined,
  name: string,
  attribute: string,
  value: string | undefined,
): string[] {
  return childrenNamed(parent, name)
    .filter(child => child.attributes[attribute] === value)
    .map(child => child.text);
}
