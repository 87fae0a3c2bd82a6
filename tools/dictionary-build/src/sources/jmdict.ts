import { childrenNamed, readXmlRecords, textsNamed, type XmlElement } from './xml';

export interface Form {
  text: string;
  /** Such as `ateji`, or `sK` for a spelling that is only there to be searched. */
  tags: string[];
  /** The word lists that have it, such as `ichi1` or `nf03`. */
  priorities: string[];
}

export interface Reading extends Form {
  /** The spellings that it belongs to. Empty means all of them. */
  onlyFor: string[];
  /** It belongs to no spelling, as ネコ beside 猫. */
  standsAlone: boolean;
}

export interface Sense {
  partsOfSpeech: string[];
  /** Usage, field and dialect, such as `uk`, `med` and `ksb`. */
  tags: string[];
  notes: string[];
  glosses: string[];
  /** The spellings and readings that it is limited to. */
  onlyFor: string[];
  /** Related words and opposites, each as `spelling・reading・sense` or a part of that. */
  seeAlso: string[];
}

export interface Entry {
  /** JMdict's own id. The snapshot lacks some, so no id of ours is built from it. */
  sequence: number | null;
  spellings: Form[];
  readings: Reading[];
  senses: Sense[];
}

export function readJmdict(file: string): Promise<Entry[]> {
  return readXmlRecords(file, 'entry', entry => ({
    sequence: textsNamed(entry, 'ent_seq').map(Number)[0] ?? null,
    spellings: childrenNamed(entry, 'k_ele').map(toSpelling),
    readings: childrenNamed(entry, 'r_ele').map(toReading),
    senses: childrenNamed(entry, 'sense').map(toSense),
  }));
}

function toSpelling(element: XmlElement): Form {
  return {
    text: textsNamed(element, 'keb')[0],
    tags: textsNamed(element, 'ke_inf'),
    priorities: textsNamed(element, 'ke_pri'),
  };
}

function toReading(element: XmlElement): Reading {
  return {
    text: textsNamed(element, 'reb')[0],
    tags: textsNamed(element, 're_inf'),
    priorities: textsNamed(element, 're_pri'),
    onlyFor: textsNamed(element, 're_restr'),
    standsAlone: childrenNamed(element, 're_nokanji').length > 0,
  };
}

function toSense(element: XmlElement): Sense {
  return {
    partsOfSpeech: textsNamed(element, 'pos'),
    tags: textsNamed(element, 'misc', 'field', 'dial'),
    notes: textsNamed(element, 's_inf'),
    glosses: textsNamed(element, 'gloss'),
    onlyFor: textsNamed(element, 'stagk', 'stagr'),
    seeAlso: textsNamed(element, 'xref', 'ant'),
  };
}
