import {
  characterPage,
  drawingIndex,
  findCharacters,
  kanjiWithComponents,
  kanjiWithRadical,
  listComponents,
  listPaths,
  listRadicals,
  phrasePage,
  similarGroups,
  unitExtras,
  wordPage,
} from '@fudemichi/dictionary';
import { findCandidates } from '../lib/encounters';
import { loadExercises } from '../lib/exercises';
import { firstItems } from '../lib/firstItems';
import { answerTo } from '../lib/resultLines';
import { dictionaryHook } from './useDictionary';

export const useCharacters = dictionaryHook('characters', findCharacters);
export const useFirstItems = dictionaryHook('first items', firstItems, { keepPrevious: true });
export const useExercises = dictionaryHook('exercises', loadExercises);

export const usePaths = dictionaryHook('paths', listPaths);
export const useUnitExtras = dictionaryHook('unit extras', unitExtras);

export const useSearch = dictionaryHook('search', answerTo, { keepPrevious: true });
export const useDrawingIndex = dictionaryHook('drawing index', drawingIndex);
export const useCandidates = dictionaryHook('candidates', findCandidates, { keepPrevious: true });

export const useCharacterPage = dictionaryHook('character page', characterPage);
export const useWordPage = dictionaryHook('word page', wordPage);
export const usePhrasePage = dictionaryHook('phrase page', phrasePage);

export const useRadicals = dictionaryHook('radicals', listRadicals);
export const useKanjiWithRadical = dictionaryHook('kanji with radical', kanjiWithRadical);
export const useComponents = dictionaryHook('components', listComponents);
export const useKanjiWithComponents = dictionaryHook('kanji with components', kanjiWithComponents, {
  keepPrevious: true,
});
export const useSimilarGroups = dictionaryHook('similar groups', similarGroups);
