export * from './database';
export * from './entries';
export { findCharacters } from './characters';
export {
  kanjiWithComponents,
  listComponents,
  type Component,
  type ComponentMatches,
} from './discover/components';
export { kanjiWithRadical, listRadicals, type Radical } from './discover/radicals';
export * from './discover/similarGroups';
export { drawingIndex } from './drawingIndex';
export * from './items';
export { isNameTag } from './labels/tags';
export * from './pages/characterPage';
export * from './pages/phrasePage';
export type { WordReading, WordSense, WordSpelling } from './pages/wordEntry';
export * from './pages/wordPage';
export * from './paths';
export * from './seal';
export * from './search';
export { furiganaWithin, packFurigana, packWordSpans, unpackFurigana } from './spans';
export * from './storedWord';
export { wordId } from './wordIds';
export { promptWords, TYPED_SHAPES } from './words';
