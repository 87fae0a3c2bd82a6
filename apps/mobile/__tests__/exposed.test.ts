import { screen } from '@testing-library/react-native';
import { choose, launch, openTab, press, type } from '../test/app';
import { deviceWith, storedOn } from '../test/device';
import { openCharacter, openWord } from '../test/journeys';
import { daysAgo, exposureRow, progressRow } from '../test/rows';

const exposedIds = device =>
  storedOn(device)
    .exposures.filter(row => !row.removed)
    .map(row => row.item_id);

describe('adding exposures with no account', () => {
  async function paste(text) {
    const device = await launch(deviceWith());
    await openTab('Exposed');
    await press('Add exposure');
    await type('What did you meet?', text);
    return device;
  }

  test.each([
    ['a sentence', '旅館で待ちました。'],
    ['a list', ' 旅館\r\n\r\n待つ; '],
  ])('%s gives its words and their kanji', async (_kind, text) => {
    const device = await paste(text);
    await press('Add 2 words and 3 kanji');
    expect(exposedIds(device)).toEqual(['w_旅館_りょかん', 'w_待つ_まつ', 'k_旅', 'k_館', 'k_待']);
  });

  test('a kanji that is unticked is left out', async () => {
    const device = await paste('旅館');
    await press(/^館,/, 'checkbox');
    await press('Add 1 word and 1 kanji');
    expect(exposedIds(device)).not.toContain('k_館');
  });

  test('a word can be found by its meaning', async () => {
    const device = await paste('volcano');
    await press('火山', 'checkbox');
    await press('Add 1 word and 2 kanji');
    expect(exposedIds(device)).toContain('w_火山_かざん');
  });

  test('what is ticked in one search stays through the next', async () => {
    const device = await paste('volcano');
    await press('火山', 'checkbox');
    await type('What did you meet?', 'station');
    await press(/^駅,/, 'checkbox');
    await press(/^Add \d/);
    expect(exposedIds(device)).toEqual(['w_火山_かざん', 'k_火', 'k_山', 'k_駅']);
  });

  test('a word that was met in kana brings none of its kanji', async () => {
    const device = await paste('ともだちと本をよみました');
    await press(/^Add \d/);
    expect(exposedIds(device)).toEqual(['w_本_ほん', 'k_本']);
  });

  test('marking a kanji again keeps the word that it was met in', async () => {
    const exposures = [exposureRow('k_駅', { word_id: 'w_駅前_えきまえ' })];
    const device = await launch(deviceWith({ exposures }));
    await openCharacter('駅');
    await press('Mark again');
    expect(storedOn(device).exposures[0].word_id).toBe('w_駅前_えきまえ');
  });

  test('"Mark exposed" on a word remembers that its kanji were met in it', async () => {
    const device = await launch(deviceWith());
    await openWord('待つ');
    await press('Mark exposed');
    expect(storedOn(device).exposures[1]).toMatchObject({
      item_id: 'k_待',
      word_id: 'w_待つ_まつ',
    });
  });
});

describe('the Exposed tab', () => {
  const exposures = [
    exposureRow('k_館', { seen_at: daysAgo(30), due_at: daysAgo(-0.5) }),
    exposureRow('k_旅'),
    exposureRow('k_持', { source_status: 'wrong_recent' }),
  ];
  const listed = async () => (await screen.findAllByTestId(/^k_/)).map(row => row.props.testID);
  let device;

  beforeEach(async () => {
    device = await launch(deviceWith({ exposures }));
    await openTab('Exposed');
  });

  test.each([
    ['All', ['k_持', 'k_旅', 'k_館']],
    ['Recent', ['k_持', 'k_旅']],
    ['Weak', ['k_持']],
    ['Due', ['k_館']],
  ])('under %s lists %j', async (filter, ids) => {
    await listed();
    await choose(filter);
    expect(await listed()).toEqual(ids);
  });

  test('removes an exposure', async () => {
    await press('Remove 旅');
    expect(exposedIds(device)).not.toContain('k_旅');
  });

  test('undoes a removal', async () => {
    await press('Remove 旅');
    await press('Undo');
    expect(exposedIds(device)).toContain('k_旅');
  });

  test('practises what the filter shows', async () => {
    await choose('Weak');
    await press('Practice');
    await press('Start');
    await screen.findByLabelText('Writing canvas');
    expect(storedOn(device).sessions).toMatchObject([{ source: 'exposed', item_ids: ['k_持'] }]);
  });
});

test('one source can be seen whole and practised alone', async () => {
  const fromAnki = [...'一二三四五六七'].map(kanji => exposureRow(`k_${kanji}`, { tool: 'anki' }));
  const device = await launch(deviceWith({ exposures: [...fromAnki, exposureRow('k_旅')] }));
  await openTab('Exposed');
  await press('See all: Anki');
  await press('Practice');
  await press('Start');
  await screen.findByLabelText('Writing canvas');
  expect(new Set(storedOn(device).sessions[0].item_ids)).toEqual(
    new Set(fromAnki.map(row => row.item_id)),
  );
});

test('once every exposure is practised, Start offers the path again', async () => {
  await launch(deviceWith({ exposures: [exposureRow('k_旅')], progress: [progressRow('k_旅')] }));
  await press(/Start practice/);
  await screen.findByRole('radio', { name: /Met elsewhere/ });
  expect(screen.getByRole('radio', { name: /Kana Path/ })).toBeChecked();
});
