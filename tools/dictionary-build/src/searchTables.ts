/** The search tables are a third of the work, and are built apart so that a second thread can. */
import { once } from 'node:events';
import { Worker, type MessagePort } from 'node:worker_threads';
import { closeToBytes, openInMemory, reserveMemory } from '@fudemichi/sqlite/node';
import type { Sources } from './dataFiles';
import type { NumberedPhrase } from './phrases/writePhrases';
import { writeSearchIndex } from './search/writeSearchIndex';
import { readVocabulary } from './vocabulary';
import { rankWords } from './words/ranking';

/** What the rest of the build learns from the sentences. */
interface Corpus {
  /** How many sentences have each of the vocabulary's headwords. */
  uses: number[];
  phrases: Pick<NumberedPhrase, 'number' | 'text' | 'translation'>[];
}

/** Starts on the sources at once. The function that it returns finishes, and gives a file's bytes. */
export type SearchTablesStarter = (sources: Sources) => (corpus: Corpus) => Promise<Uint8Array>;

const SQLITE_MEMORY = 200e6;

/** It reads the words for itself, which is quicker than being sent them by another thread. */
export const startSearchTables: SearchTablesStarter = sources => {
  const reading = reserveMemory(SQLITE_MEMORY).then(() => readVocabulary(sources));
  return async ({ uses, phrases }) => {
    const { kanji, headwords, align } = await reading;
    const words = rankWords(headwords, new Map(headwords.map((word, at) => [word, uses[at]])));
    const connection = await openInMemory();
    writeSearchIndex(connection, { kanji, words, phrases, align });
    return closeToBytes(connection);
  };
};

/** `program` must call `serveSearchTables` when it finds itself in a worker thread. */
export function inSecondThread(program: string): SearchTablesStarter {
  return sources => {
    const worker = new Worker(program, { workerData: sources });
    // Until it is asked, it must not keep a failed build from exiting.
    worker.unref();
    return async corpus => {
      worker.ref();
      worker.postMessage(corpus);
      const [bytes] = await once(worker, 'message');
      return bytes;
    };
  };
}

export async function serveSearchTables(port: MessagePort, sources: Sources): Promise<void> {
  const finish = startSearchTables(sources);
  const [corpus] = await once(port, 'message');
  port.postMessage(await finish(corpus));
}
