import { SEAL } from '@fudemichi/dictionary';
import { furiganaAligner } from '@fudemichi/japanese';
import { asDatabase, type Connection } from '@fudemichi/sqlite';
import { exportBytes, insertRows, openInMemory, reserveMemory } from '@fudemichi/sqlite/node';
import { writeCharacterWords } from './characters/characterWords';
import { writeComponents, writeRadicals } from './characters/components';
import { listKanji } from './characters/kanjiList';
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
import { writeSearchIndex } from './search/writeSearchIndex';
import { readJmdict } from './sources/jmdict';
import { isJoyo, readKanjidic } from './sources/kanjidic';
import { readPitch } from './sources/pitch';
import { readStrokes } from './sources/strokes';
import { readTable } from './sources/table';
import { readTatoeba } from './sources/tatoeba';
import { readWritten } from './sources/written';
import { toHeadword } from './words/headwords';
import { assignIds } from './words/ids';
import { mendMisplacedIds } from './words/misplacedIds';
import { rankWords, scoreWords } from './words/ranking';
import { writeWords } from './words/writeWords';

/** Room for the dictionary and for the copies that packing makes of it. */
const SQLITE_MEMORY = 600e6;

/** Builds the dictionary in memory, telling `announce` of each step, and returns the file's bytes. */
export async function buildDictionary(
  sources: Sources,
  announce: (step: string) => void,
): Promise<Uint8Array> {
  await reserveMemory(SQLITE_MEMORY);

  announce('Reading kanji and strokes');
  const written = await readWritten(sources.writtenFolder);
  const drawings = await readStrokes(sources.strokes);
  const jlptLists = await readTable(sources.jlpt, ['level', 'kanji']);
  const kanji = listKanji(await readKanjidic(sources.kanji), drawings, jlptLists);
  const readings = new Map(
    kanji.map(each => [each.literal, [...each.onReadings, ...each.kunReadings]]),
  );
  const align = furiganaAligner(literal => readings.get(literal) ?? []);

  announce('Reading words');
  const entries = await readJmdict(sources.words);
  mendMisplacedIds(entries);
  const headwords = scoreWords(entries.map(toHeadword), written.everydayWords);
  const own = checkOwnContent(written, kanji, headwords, align);

  announce('Reading sentences');
  const tatoeba = sources.sentences
    ? await linkTatoeba(await readTatoeba(sources.sentences), headwords, align)
    : [];
  const words = rankWords(headwords, countUses(tatoeba));

  announce('Writing characters');
  const connection = await openInMemory();
  connection.exec(SCHEMA);
  const radicalNames = await readTable(sources.radicals, ['radical', 'meaning']);
  const lookAlikeRows = await readTable(sources.lookAlikes, ['literal', 'look_alikes']);
  const lookAlikes = new Map(lookAlikeRows.map(row => [row.literal, row.look_alikes]));
  const joyo = kanji.filter(isJoyo).map(each => each.literal);
  writeCharacters(connection, { kanji, drawings, lookAlikes, summaries: own.kanjiSummaries });
  writeSketches(connection);
  writeRadicals(connection, kanji, radicalNames);
  writeComponents(connection, kanji, radicalNames);
  writeSimilarGroups(connection, groupLookAlikes(joyo, lookAlikes));

  announce('Writing words');
  const pitchOf = await readPitch(sources.pitch);
  const ids = assignIds(words);
  writeWords(connection, { words, ids, summaries: own.wordSummaries, pitchOf, align });
  writeCharacterWords(connection, kanji, words, align);

  announce('Indexing for search');
  const phrases = numberPhrases([...own.phrases.map(toUnlinkedPhrase), ...tatoeba]);
  writeSearchIndex(connection, { kanji, words, phrases, align });

  announce('Writing phrases and paths');
  const linksOf = ownPhraseLinker(asDatabase(connection), ids.own);
  for (const phrase of phrases.filter(each => each.quality === 'own')) {
    phrase.links = await linksOf(phrase);
  }
  writePhrases(connection, phrases, words);
  writePaths(connection, [kanaPath(), ...kanjiPaths(kanji)], words, phrases);

  announce('Packing');
  return pack(connection);
}

function pack(connection: Connection): Uint8Array {
  // VACUUM leaves no free page, so the seal's table goes at the very end of the file.
  connection.exec('VACUUM; CREATE TABLE seal (text TEXT NOT NULL)');
  insertRows(connection, 'seal', [{ text: SEAL }]);
  const bytes = exportBytes(connection);
  connection.close();
  return bytes;
}
