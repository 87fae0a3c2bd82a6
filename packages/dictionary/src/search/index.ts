export { matchWords, type WantedWord } from './matchWords';
export * from './results';
export { search } from './search';
export { splitSentence } from './sentence/splitSentence';

// The build writes the search tables with these.
export { englishWords, glossTerms, verbTerms, wholeGlossTerms } from './english';
export { COMMON_COST, formKey, katakanaUse, rootNumber } from './forms';
export { MAX_INDEXED_SENSES, meaningRowId } from './meanings';
export { phraseTerms } from './phraseSearch';
export { ROLES, type Role } from './sentence/roles';
