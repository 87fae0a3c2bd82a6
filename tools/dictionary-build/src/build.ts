import { SEAL } from '@fudemichi/dictionary';
import { furiganaAligner } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { exportBytes, insertRows, openInMemory } from '@fudemichi/sqlite/node';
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
import { linkOwnPhrases } from './phrases/ownPhrases';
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
import { rankWords, scoreWords } from './words/ranking';
import { writeWords } from './words/writeWords';

/** Builds the dictionary in memory, telling `announce` of each step, and returns the file's bytes. */
export async function buildDictionary(
  sources: Sources,
  announce: (step: string) => void,
): Promise<Uint8Array> {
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
  const headwords = scoreWords(
    (await readJmdict(sources.words)).map(toHeadword),
    written.everydayWords,
  );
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
  const taught = [
    ...kanaPath().units.flatMap(unit => unit.literals),
    ...kanji.filter(isJoyo).map(each => each.literal),
  ];
  writeCharacters(connection, { kanji, drawings, lookAlikes, summaries: own.kanjiSummaries });
  writeSketches(connection);
  writeRadicals(connection, kanji, radicalNames);
  writeComponents(connection, kanji, radicalNames);
  writeSimilarGroups(connection, groupLookAlikes(taught, lookAlikes));

  announce('Writing words');
  const pitchOf = await readPitch(sources.pitch);
  writeWords(connection, { words, summaries: own.wordSummaries, pitchOf, align });
  writeCharacterWords(connection, words, align);

  announce('Writing phrases and paths');
  const phrases = numberPhrases([...linkOwnPhrases(own.phrases), ...tatoeba]);
  writePhrases(connection, phrases, words);
  writePaths(connection, [kanaPath(), ...kanjiPaths(kanji)], words, phrases);

  announce('Indexing for search');
  writeSearchIndex(connection, { kanji, words, phrases, align });

  announce('Packing');
  return pack(connection);
}

async function pack(connection: Connection): Promise<Uint8Array> {
  // VACUUM leaves no free page, so the seal's table goes at the very end of the file.
  connection.exec('VACUUM; CREATE TABLE seal (text TEXT NOT NULL)');
  insertRows(connection, 'seal', [{ text: SEAL }]);
  const bytes = await exportBytes(connection);
  connection.close();
  return bytes;
}
