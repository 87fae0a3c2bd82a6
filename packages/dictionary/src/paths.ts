import { characterId } from '@fudemichi/study';
import type { Database } from './database';
import type { Path, PathUnit, Phrase, Word } from './entries';
import { inOrder } from './inOrder';
import { phrasesByNumber } from './phrases';
import { wordsByNumber } from './words';

export interface UnitExtras {
  words: Word[];
  phrases: Phrase[];
}

type PathRow = Pick<Path, 'id' | 'series' | 'title'> & { units: string };
type StoredUnit = [id: string, title: string, section: string, literals: string];

export async function listPaths(db: Database): Promise<Path[]> {
  // Handing over 850 units as rows takes longer than parsing them as JSON.
  const rows = await db.select<PathRow>(
    `SELECT paths.id, series, paths.title,
            json_group_array(json_array(units.id, units.title, section, literals) ORDER BY units.number) AS units
     FROM paths JOIN units ON path = paths.id GROUP BY paths.number ORDER BY paths.number`,
  );
  return rows.map(path => ({
    ...path,
    kind: path.series === 'kana' ? 'kana' : 'kanji',
    units: (JSON.parse(path.units) as StoredUnit[]).map(toUnit),
  }));
}

function toUnit([id, title, section, literals]: StoredUnit): PathUnit {
  return { id, title, section, itemIds: [...literals].map(characterId) };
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
