/** A word's senses, readings and spellings, with JMdict's codes put into plain words. */
import { partOfSpeechLabels } from '../labels/partsOfSpeech';
import { tagLabels } from '../labels/tags';
import {
  isSearchOnly,
  type StoredReading,
  type StoredSense,
  type StoredSpelling,
} from '../storedWord';

export interface WordEntry {
  spellings: StoredSpelling[];
  readings: StoredReading[];
  senses: StoredSense[];
}

export interface WordSense {
  glosses: string[];
  /** Such as "Ichidan verb" and "Transitive". */
  partsOfSpeech: string[];
  /** Such as "Honorific", "Medicine" or "Only as 逝く". */
  notes: string[];
}

export interface WordSpelling {
  text: string;
  /** Such as "Rare". */
  notes: string[];
}

export interface WordReading extends WordSpelling {
  /** The spellings that are read so. */
  spellings: string[];
  /** The senses that it has, counted from 1. */
  senseNumbers: number[];
  /** After which mora the pitch drops, usual accent first. 0 is flat. Empty when unknown. */
  pitchDrops: number[];
}

export function sensesOf({ senses, spellings, readings }: WordEntry): WordSense[] {
  const hidden = [
    ...spellings.filter(([, tags]) => isSearchOnly(tags)),
    ...readings.filter(([, , tags]) => isSearchOnly(tags)),
  ].map(([text]) => text);

  return senses.map(([glosses, partsOfSpeech = [], tags = [], notes = [], onlyFor = []]) => {
    const forms = onlyFor.filter(form => !hidden.includes(form));
    const limit = forms.length > 0 ? [`Only as ${forms.join(', ')}`] : [];
    return {
      glosses,
      partsOfSpeech: partOfSpeechLabels(partsOfSpeech),
      notes: [...tagLabels(tags), ...notes, ...limit],
    };
  });
}

export function spellingsOf({ spellings }: WordEntry): WordSpelling[] {
  return spellings
    .filter(([, tags]) => !isSearchOnly(tags))
    .map(([text, tags = []]) => ({ text, notes: tagLabels(tags) }));
}

export function readingsOf(entry: WordEntry): WordReading[] {
  const shownSpellings = spellingsOf(entry).map(spelling => spelling.text);
  return entry.readings
    .filter(([, , tags]) => !isSearchOnly(tags))
    .map(([text, pitchDrops = [], tags = [], notFor = []]) => {
      const spellings = shownSpellings.filter(spelling => !notFor.includes(spelling));
      const senseNumbers = entry.senses.flatMap(([, , , , onlyFor = []], index) =>
        allows(onlyFor, entry.readings, [text]) && allows(onlyFor, entry.spellings, spellings)
          ? [index + 1]
          : [],
      );
      return { text, notes: tagLabels(tags), spellings, senseNumbers, pitchDrops };
    });
}

/** A sense may be limited by reading, by spelling or by both. Each limit is checked by itself. */
function allows(
  onlyFor: string[],
  formsOfKind: (StoredSpelling | StoredReading)[],
  forms: string[],
): boolean {
  const isLimited = formsOfKind.some(([text]) => onlyFor.includes(text));
  return !isLimited || forms.length === 0 || forms.some(form => onlyFor.includes(form));
}
