import { hasKanji } from '@fudemichi/japanese';
import { openDictionary } from '@fudemichi/sqlite/node';
import { characterPage, findItems, phrasePage, wordPage, type Database } from '../src';

let db: Database;

beforeAll(async () => {
  db = await openDictionary();
});

async function found<Page>(reading: Promise<Page | null>) {
  const page = await reading;
  if (!page) throw new Error('The dictionary lacks this page.');
  return page;
}
const character = (literal: string) => found(characterPage(db, literal));
const word = (id: string) => found(wordPage(db, id));
const texts = (items: { text: string }[]) => items.map(item => item.text);

describe('a character’s page', () => {
  test('a kanji has its strokes, readings, levels, radical and components', async () => {
    expect(await character('待')).toMatchObject({
      character: { meanings: ['wait', 'depend on'], onReadings: ['タイ'] },
      strokeCount: 9,
      jlpt: 4,
      grade: 3,
      radical: { literal: '彳' },
      components: [{ literal: '彳' }, { literal: '寺', meaning: 'temple' }],
    });
  });

  test('strokes are counted as they are drawn, where KANJIDIC counts another shape', async () => {
    const page = await character('謎');
    expect(page.strokeCount).toBe(page.character.strokes.length);
  });

  test.each([
    ['明', 'moon'],
    ['胸', 'flesh'],
  ])('the 月 of %s means %s', async (kanji, meaning) => {
    const { components } = await character(kanji);
    expect(components.find(each => each.literal === '月')?.meaning).toBe(meaning);
  });

  test('common words come before the others', async () => {
    const common = (await character('猫')).words.map(each => each.common);
    expect(common.lastIndexOf(true) + 1).toBe(common.indexOf(false));
  });

  test.each([
    ['貞', '童貞'],
    ['糞', '糞ったれ'],
    ['漱', '夏目漱石'],
  ])('the words of %s leave out the crude word or name %s', async (kanji, unwanted) => {
    expect(texts((await character(kanji)).words)).not.toContain(unwanted);
  });

  test('a kana has its romaji', async () => {
    expect((await character('シ')).character).toMatchObject({ type: 'katakana', romaji: 'shi' });
  });

  test('a kana that few words are spelt with lists words that are read with it', async () => {
    expect(texts((await character('ぢ')).words)).toContain('縮む');
  });

  test.each(['', 'a', '😀', '待つ'])('%j has none', async text => {
    expect(await characterPage(db, text)).toBeNull();
  });
});

describe('a word’s page', () => {
  test('a word that is usually in kana is headed so', async () => {
    expect((await word('w_為る_する')).word.text).toBe('する');
  });

  test('a word is not headed by its rarer katakana form', async () => {
    expect((await word('w_一寸_ちょっと')).word.text).toBe('ちょっと');
  });

  test('an everyday word is headed by the spelling that a beginner meets', async () => {
    expect((await word('w_直す_なおす')).word.text).toBe('直す');
  });

  test('the first sense is one that the heading has', async () => {
    expect((await word('w_砂_すな')).word.meanings).toContain('sand');
  });

  test('parts of speech are in plain words', async () => {
    const [sense] = (await word('w_食べる_たべる')).senses;
    expect(sense.partsOfSpeech).toEqual(['Ichidan verb', 'Transitive']);
  });

  test('a reading has only its own senses', async () => {
    expect((await word('w_今日_きょう')).readings.slice(0, 2)).toMatchObject([
      { text: 'きょう', senseNumbers: [1] },
      { text: 'こんにち', senseNumbers: [1, 2] },
    ]);
  });

  test('a reading has only its own spellings', async () => {
    expect((await word('w_猫_ねこ')).readings).toMatchObject([
      { text: 'ねこ', spellings: ['猫'] },
      { text: 'ネコ', spellings: [] },
    ]);
  });

  test.each([
    ['w_箸_はし', 1],
    ['w_橋_はし', 2],
    ['w_端_はし', 0],
  ])('the pitch of %s drops after mora %i', async (id, drop) => {
    expect((await word(id)).readings[0].pitchDrops[0]).toBe(drop);
  });

  test.each([
    ['w_食べる_たべる', '食べ物'],
    ['w_本_ほん', '本屋'],
    ['w_パン_パン', 'フランスパン'],
  ])('%s has the compound %s', async (id, compound) => {
    expect(texts((await word(id)).compounds)).toContain(compound);
  });

  test.each([
    ['w_日_にち', '日の出'],
    ['w_パン_パン', 'パンフレット'],
  ])('%s only looks like a part of %s', async (id, other) => {
    expect(texts((await word(id)).compounds)).not.toContain(other);
  });

  test('related words include the opposite', async () => {
    expect(texts((await word('w_上手_じょうず')).related)).toContain('下手');
  });

  test('a word that is in more phrases ranks higher', async () => {
    const [go, swim] = await Promise.all([word('w_行く_いく'), word('w_泳ぐ_およぐ')]);
    expect(go.rank).toBeLessThan(swim.rank ?? 0);
  });

  test('each example marks where the word stands', async () => {
    const { examples } = await word('w_学校_がっこう');
    const marked = examples.map(({ phrase, start, end }) => phrase.text.slice(start, end));
    expect(marked.join(' ')).toMatch(/^((学校|がっこう) ?)+$/);
  });

  test('it lists the ids of its other spellings, since progress may be under any', async () => {
    expect((await word('w_子ども_こども')).ids).toEqual(
      expect.arrayContaining(['w_子供_こども', 'w_子ども_こども']),
    );
  });
});

describe('a phrase’s page', () => {
  test('our own phrase is labelled, and linked to the dictionary forms of its words', async () => {
    const [{ id }] = await db.select<{ id: string }>('SELECT id FROM phrases WHERE text = ?', [
      '毎日、本を読みます。',
    ]);
    const { phrase, words } = await found(phrasePage(db, id));
    expect(phrase.writtenByAi).toBe(true);
    expect(words.map(each => each.word.text)).toEqual(['毎日', '本', 'を', '読む']);
  });

  test('every kanji of a phrase has furigana', async () => {
    const sample = await db.select<{ id: string }>(
      'SELECT id FROM phrases WHERE written_by_ai OR number % 50 = 0',
    );
    const phrases = await findItems(
      db,
      sample.map(row => row.id),
    );
    const parts = [...phrases.values()].flatMap(item =>
      item.kind === 'char' ? [] : item.furigana,
    );
    expect(phrases.size).toBeGreaterThan(3000);
    expect(parts.filter(part => hasKanji(part.text) && !part.reading)).toEqual([]);
  });
});

describe('stored ids', () => {
  const IDS = ['w_行く_いく', 'k_😀', 'k_行', 'w_無い言葉_ないことば', 'p_gone', 'k_あ', "w_'; --"];
  const KNOWN = ['w_行く_いく', 'k_行', 'k_あ'];

  test('items come in the order asked, without those that this dictionary lacks', async () => {
    expect([...(await findItems(db, IDS)).keys()]).toEqual(KNOWN);
  });

  test('more ids than SQLite takes parameters can be asked at once', async () => {
    const unknown = Array.from({ length: 40_000 }, (_, index) => `w_${index}_${index}`);
    expect((await findItems(db, [...unknown, ...KNOWN])).size).toBe(KNOWN.length);
  });
});
