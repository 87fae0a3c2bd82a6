/** Writes a few words, kanji and sentences in the formats of the dictionary's sources. */
export interface SampleWord {
  sequence?: number;
  spellings?: string[];
  readings: string[];
  gloss: string;
  partOfSpeech?: string;
  tags?: string[];
  /** The word lists that have it. */
  lists?: string[];
}

const ENTITIES = ['n', 'prt', 'v5t', 'vs-i', 'uk'];

const escaped = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
const elements = (name: string, contents: (string | number)[] = []) =>
  contents.map(content => `<${name}>${content}</${name}>`).join('');

export function jmdictOf(entriesXml: string) {
  const entities = ENTITIES.map(name => `<!ENTITY ${name} "what ${name} stands for">`);
  return `<!DOCTYPE JMdict [\n${entities.join('\n')}\n]>\n<JMdict>${entriesXml}</JMdict>`;
}

export function jmdict(words: SampleWord[]) {
  return jmdictOf(elements('entry', words.map(entry)));
}

function entry({ sequence, spellings = [], readings, lists, ...sense }: SampleWord) {
  const spelling = (text: string) => `<keb>${text}</keb>${elements('ke_pri', lists)}`;
  const reading = (text: string) => `<reb>${text}</reb>${elements('re_pri', lists)}`;
  const tags = sense.tags?.map(tag => `&${tag};`);
  return `
    ${elements('ent_seq', sequence ? [sequence] : [])}
    ${elements('k_ele', spellings.map(spelling))}
    ${elements('r_ele', readings.map(reading))}
    <sense>
      <pos>&${sense.partOfSpeech ?? 'n'};</pos>${elements('misc', tags)}
      <gloss>${escaped(sense.gloss)}</gloss>
    </sense>`;
}

export const KANJIDIC = `<kanjidic2>
  <header><file_version>4</file_version></header>
  <character>
    <literal>本</literal>
    <radical>
      <rad_value rad_type="nelson_c">2</rad_value><rad_value rad_type="classical">75</rad_value>
    </radical>
    <misc><grade>1</grade><stroke_count>5</stroke_count><stroke_count>6</stroke_count></misc>
    <reading_meaning><rmgroup>
      <reading r_type="pinyin">ben3</reading>
      <reading r_type="ja_on">ホン</reading><reading r_type="ja_kun">もと</reading>
      <meaning>book</meaning><meaning m_lang="fr">livre</meaning>
    </rmgroup></reading_meaning>
  </character>
  <character>
    <literal>丂</literal>
    <radical><rad_value rad_type="classical">1</rad_value></radical>
    <misc><stroke_count>2</stroke_count></misc>
  </character>
</kanjidic2>`;

/** The sentences are numbered from 1. */
export function tatoeba(sentences: [text: string, translation: string, index: string][]) {
  return sentences
    .map(([text, english, index], at) => `A: ${text}\t${english}#ID=900_${at + 1}\nB: ${index}\n`)
    .join('');
}

export const tsv = (...rows: string[][]) => rows.map(row => `${row.join('\t')}\n`).join('');
