import { characterId } from '@fudemichi/study';
import type { Database } from './database';
import type { Path, Phrase, Word } from './entries';
import { inOrder } from './inOrder';
import { phrasesByNumber } from './phrases';
import { wordsByNumber } from './words';

export interface UnitExtras {
  words: Word[];
  phrases: Phrase[];
}

interface UnitRow {
  id: string;
  path: string;
  title: string;
  section: string;
  literals: string;
}

export async function listPaths(db: Database): Promise<Path[]> {
  const [paths, units] = await Promise.all([
    db.select<Pick<Path, 'id' | 'series' | 'title'>>(
      'SELECT id, series, title FROM paths ORDER BY number',
    ),
    db.select<UnitRow>('SELECT id, path, title, section, literals FROM units ORDER BY number'),
  ]);
  return paths.map(path => ({
    ...path,
    kind: path.series === 'kana' ? 'kana' : 'kanji',
    units: units
      .filter(unit => unit.path === path.id)
      .map(({ id, title, section, literals }) => ({
        id,
        title,
        section,
        itemIds: [...literals].map(characterId),
      })),
  }));
}

/** The words and phrases that a learner can write for the first time after this unit. */
export async function unitExtras(db: Database, unitId: string): Promise<UnitExtras> {
  const [unit] = await db.select<{ words: string; phrases: string }>(
    'SELECT words, phrases FROM units WHERE id = ?',
    [unitId],
  );
  if (!unit) return { words: [], phrases: [] };

  const wordNumbers: number[] = JSON.parse(unit.words);
  const phraseNumbers: number[] = JSON.parse(unit.phrases);
  return {
    words: inOrder(wordNumbers, await wordsByNumber(db, wordNumbers)),
    phrases: inOrder(phraseNumbers, await phrasesByNumber(db, phraseNumbers)),
  };
}
