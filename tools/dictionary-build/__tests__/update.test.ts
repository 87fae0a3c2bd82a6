import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { findSources } from '../src/dataFiles';
import { updateDownloads } from '../src/update';
import { jmdict, KANJIDIC, tatoeba } from '../test/formats';
import { scratchFolder } from '../test/scratch';

type Reply = (response: ServerResponse) => void;

const SENTENCES = gzipSync(
  tatoeba([
    ['本', 'A book.', '本'],
    ['猫', 'A cat.', '猫'],
  ]) + '\n'.repeat(2.5e6),
  { level: 0 },
);
const OTHER_FILES: Record<string, Buffer> = {
  '/JMdict_e.gz': gzipSync(jmdict([{ readings: ['ほん'], gloss: 'book' }])),
  '/kanjidic2.xml.gz': gzipSync(KANJIDIC),
};

/** The sentences are fetched last, so the other two files have arrived whole by then. */
async function update(folder: string, sendSentences: Reply = response => response.end(SENTENCES)) {
  const server = createServer(({ url = '' }, response) =>
    url in OTHER_FILES ? response.end(OTHER_FILES[url]) : sendSentences(response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const lines: string[] = [];
  try {
    const { port } = server.address() as AddressInfo;
    await updateDownloads(`http://127.0.0.1:${port}/`, folder, line => lines.push(line.trim()));
    return lines;
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

test('the next build reads the downloads in place of the snapshot', async () => {
  const folder = join(scratchFolder(), 'downloads');
  await update(folder);
  const { words, kanji, sentences } = findSources(folder);
  const sizes = [words, kanji, sentences ?? ''].map(file => readFileSync(file).length);
  expect(sizes).toEqual([...Object.values(OTHER_FILES), SENTENCES].map(bytes => bytes.length));
});

test('progress is shown for each megabyte', async () => {
  const lines = await update(scratchFolder());
  expect(lines.slice(-3)).toEqual(['1 of 2.5 MB', '2 of 2.5 MB', '2 sentences']);
});

const FAILURES: [string, Reply, string][] = [
  ['is missing', response => response.writeHead(404).end(), 'the server answered 404'],
  ['is a web page', response => response.end('<html>Sign in</html>'), 'incorrect header check'],
  ['ends early', response => response.end(SENTENCES.subarray(0, 9000)), 'unexpected end of file'],
  ['holds something else', response => response.end(gzipSync('Moved.')), 'it has no sentences'],
  [
    'loses its connection',
    response => response.write(SENTENCES.subarray(0, 9000), () => response.socket?.end()),
    'other side closed',
  ],
];

test.each(FAILURES)('nothing is replaced when a download %s', async (_, reply, reason) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'JMdict_e.gz'), 'last month');

  await expect(update(folder, reply)).rejects.toThrow(
    `examples.utf.gz did not arrive whole: ${reason}. Nothing was replaced.`,
  );
  const left = readdirSync(folder).map(name => readFileSync(join(folder, name), 'utf8'));
  expect(left).toEqual(['last month']);
});
