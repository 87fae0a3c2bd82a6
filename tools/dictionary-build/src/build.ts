import { SEAL } from '@fudemichi/dictionary';
import { asDatabase, type Connection } from '@fudemichi/sqlite';
import {
  addTables,
  closeToBytes,
  insertRows,
  openInMemory,
  reserveMemory,
} from '@fudemichi/sqlite/node';
import { writeCharacterWords } from './characters/characterWords';
import { writeComponents, writeRadicals } from './characters/components';
import { groupLookAlikes, writeSimilarGroups } from './characters/similarGroups';
import { writeCharacters } from './characters/writeCharacters';
import { writeSketches } from './characters/writeSketches';
import type { Sources } from './dataFiles';
import { checkOwnContent } from './ownContent';
import { kanaPath } from './paths/kanaPath';
import { kanjiPaths } from './paths/kanjiPaths';
import { writePaths } from './paths/writePaths';
import { countUses } from './phrases/linkedPhrase';
import { ownPhraseLinker, toUnlinkedPhrase } from './phrases/ownPhrases';
import { linkTatoeba } from './phrases/tatoebaPhrases';
import { numberPhrases, writePhrases } from './phrases/writePhrases';
import { SCHEMA } from './schema';
import { startSearchTables } from './searchTables';
import { isJoyo } from './sources/kanjidic';
import { readPitch } from './sources/pitch';
import { readTable } from './sources/table';
import { readTatoeba } from './sources/tatoeba';
import { readVocabulary, type Vocabulary } from './vocabulary';
import { assignIds } from './words/ids';
import { rankWords } from './words/ranking';
import { writeWords } from './words/writeWords';

/** Room for the dictionary and for the copies that packing makes of it. */
const SQLITE_MEMORY = 800e6;

/** Builds the dictionary in memory, telling `announce` of each step, and returns the file's bytes. */
export async function buildDictionary(
  sources: Sources,
  announce: (step: string) => void,
  startSearch = startSearchTables,
): Promise<Uint8Array> {
  await reserveMemory(SQLITE_MEMORY);

  announce('Reading kanji and words');
  const vocabulary = await readVocabulary(sources);
  const { written, kanji, headwords, align } = vocabulary;
  const own = checkOwnContent(written, kanji, headwords, align);
  const finishSearch = startSearch(sources);

  announce('Reading phrases');
  const tatoeba = sources.sentences
    ? await linkTatoeba(await readTatoeba(sources.sentences), headwords, align)
    : [];
  const uses = countUses(tatoeba);
  const phrases = numberPhrases([...own.phrases.map(toUnlinkedPhrase), ...tatoeba]);
  const searchTables = finishSearch({
    uses: headwords.map(word => uses.get(word) ?? 0),
    phrases: phrases.map(({ number, text, translation }) => ({ number, text, translation })),
  });

  announce('Writing characters');
  const entries = await openInMemory();
  entries.exec(SCHEMA);
  await writeCharacterTables(entries, sources, vocabulary, own.kanjiSummaries);

  announce('Writing words');
  const words = rankWords(headwords, uses);
  const ids = assignIds(words);
  const pitchOf = await readPitch(sources.pitch);
  writeWords(entries, { words, ids, summaries: own.wordSummaries, pitchOf, align });

  announce('Adding the search tables');
  const entryTables = closeToBytes(entries);
  const connection = await openInMemory(await searchTables);
  addTables(connection, entryTables);

  announce('Writing phrases');
  const linksOf = ownPhraseLinker(asDatabase(connection), ids.own);
  const ownPhrases = phrases.filter(phrase => phrase.quality === 'own');
  for (const phrase of ownPhrases) phrase.links = await linksOf(phrase);
  writePhrases(connection, phrases, words);

  announce('Choosing words for paths and prompts');
  writePaths(connection, [kanaPath(), ...kanjiPaths(kanji)], words, phrases);
  const inOwnPhrases = new Set(countUses(ownPhrases).keys());
  writeCharacterWords(connection, { kanji, words, inOwnPhrases, align });

  announce('Packing');
  // VACUUM leaves no free page, so the seal's table goes at the very end of the file.
  connection.exec('VACUUM; CREATE TABLE seal (text TEXT NOT NULL)');
  insertRows(connection, 'seal', [{ text: SEAL }]);
  return closeToBytes(connection);
}

async function writeCharacterTables(
  connection: Connection,
  sources: Sources,
  { kanji, drawings }: Vocabulary,
  summaries: ReadonlyMap<string, string>,
): Promise<void> {
  const radicalNames = await readTable(sources.radicals, ['radical', 'meaning']);
  const lookAlikeRows = await readTable(sources.lookAlikes, ['literal', 'look_alikes']);
  const lookAlikes = new Map(lookAlikeRows.map(row => [row.literal, row.look_alikes]));
  const joyo = kanji.filter(isJoyo).map(each => each.literal);

  writeCharacters(connection, { kanji, drawings, lookAlikes, summaries });
  writeSketches(connection);
  writeRadicals(connection, kanji, radicalNames);
  writeComponents(connection, kanji, radicalNames);
  writeSimilarGroups(connection, groupLookAlikes(joyo, lookAlikes));
}
