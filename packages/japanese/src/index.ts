export * from './furigana';
export * from './furiganaParts';
export * from './kana';
export * from './pitch';
export * from './script';
export * from './grammar/conjugationTable';
export { readEndings, type Inflection } from './grammar/inflect';
export { ROOTS, type Root } from './grammar/stages';
export * from './grammar/wordClasses';
