import type { Character } from '@fudemichi/dictionary';
import { recognise, type Stroke } from '@fudemichi/handwriting';
import { characterId } from '@fudemichi/study';
import { useDeferredValue, useMemo } from 'react';
import { useDrawingIndex, useFirstItems } from './dictionaryReads';

/** The characters that the ink could be. They are looked for after the ink is drawn, not before. */
export function useDrawnCandidates(ink: Stroke[]): Character[] {
  const { data: index } = useDrawingIndex();
  const drawn = useDeferredValue(ink);
  const literals = useMemo(
    () => (index && drawn.length > 0 ? recognise(index, drawn) : []),
    [index, drawn],
  );
  const { data: items = [] } = useFirstItems(literals.map(characterId), literals.length);
  return items.filter(item => item.kind === 'char');
}
