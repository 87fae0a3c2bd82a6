import { screen } from '@testing-library/react-native';
import { choose, launch, openTab, press, type } from '../test/app';
import { deviceWith } from '../test/device';
import { openCharacter, openWord, resultRows, searchFor } from '../test/journeys';
import { write } from '../test/pen';
import { fadingRow } from '../test/rows';

beforeEach(() => launch(deviceWith({ progress: [fadingRow('k_待')] })));

const headings = () => screen.getAllByRole('heading').map(heading => heading.props.children);

describe('Search', () => {
  test('never shows the answer to an earlier query', async () => {
    await searchFor('猫');
    await resultRows();
    await type('Search the dictionary', '犬');
    expect(screen.queryByTestId('w_猫_ねこ')).toBeNull();
  });

  test.each([
    ['nothing matches', '🙂*%"', 'Nothing found'],
    ['the text is too long', 'あ'.repeat(2001), 'That is too long to search'],
  ])('says so when %s', async (_case, query, notice) => {
    await searchFor(query);
    expect(await screen.findByRole('heading', { name: notice })).toBeOnTheScreen();
  });

  test('finds a kanji that is drawn', async () => {
    await press('Search');
    await press('Search by drawing');
    await write('猫');
    await press(/^猫,/);
    expect(await screen.findByTestId('w_猫_ねこ')).toBeOnTheScreen();
  });
});

describe('a Kanji Page', () => {
  beforeEach(async () => {
    await openCharacter('待');
    await screen.findByRole('button', { name: /stroke order of 待/ });
  });

  test('flags a fading kanji beside its strength', () => {
    expect(screen.getAllByText(/^Strength 14%$|^Fading$/)).toHaveLength(2);
  });

  test('labels its summary as written by AI', () => {
    expect(screen.getByText('Written by AI')).toBeOnTheScreen();
  });

  test('leads through its radical to other kanji', async () => {
    await press(/^Radical$/);
    expect(await screen.findByRole('button', { name: /^後,/ })).toBeOnTheScreen();
  });
});

describe('a Word Page', () => {
  beforeEach(async () => {
    await openWord('食べる');
    await screen.findByRole('heading', { name: 'Meanings' });
  });

  test('has a section for all that is known of the word', () => {
    expect(headings()).toEqual(
      expect.arrayContaining([
        'Summary',
        'Examples',
        'Kanji',
        'Conjugations, plain and polite',
        'Compounds and expressions',
      ]),
    );
  });

  test('says its pitch picture in words', () => {
    expect(screen.getByLabelText('たべる: the pitch falls after beat 2')).toBeOnTheScreen();
  });
});

test('the kana chart opens a kana’s page, with its romaji', async () => {
  await openTab('Paths');
  await press(/Kana chart/);
  await choose('Katakana');
  await press('シ, shi');
  expect(await screen.findByRole('heading', { name: 'shi' })).toBeOnTheScreen();
});

describe('Discover', () => {
  beforeEach(() => openTab('Discover'));

  test('groups the radicals by stroke count', async () => {
    await screen.findByRole('heading', { name: '1 stroke' });
    expect(headings().slice(1, 3)).toEqual(['1 stroke', '2 strokes']);
  });

  test('narrows the kanji with each component that is chosen', async () => {
    await choose('Components');
    await press('十', 'checkbox');
    await press('口', 'checkbox');
    expect(await screen.findByRole('button', { name: /^古,/ })).toBeOnTheScreen();
  });

  test('starts a session from a similar group', async () => {
    await choose('Similar');
    await press(/Practise .*シ.*ツ.* together/);
    expect(await screen.findByLabelText('Writing canvas')).toBeOnTheScreen();
  });
});
