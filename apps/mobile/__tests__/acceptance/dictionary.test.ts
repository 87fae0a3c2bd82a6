import { screen, within } from '@testing-library/react-native';
import { launch, press, tap } from '../../test/app';
import { freshDevice } from '../../test/device';
import { openWord, resultRows, searchFor } from '../../test/journeys';

beforeEach(async () => {
  const device = freshDevice();
  device.setOnline(false);
  await launch(device);
  await press('Skip for now');
});

test('1. "iku" finds 行く and the kana いく, offline on a fresh install', async () => {
  await searchFor('iku');
  expect(await screen.findByLabelText('行く')).toBeOnTheScreen();
  expect(screen.getAllByText('いく')[0]).toBeOnTheScreen();
});

test('2. 行きます lists 行く first, as a conjugated form', async () => {
  await searchFor('行きます');
  const [first] = await resultRows();
  expect(within(first).getByLabelText('行く')).toBeOnTheScreen();
  expect(within(first).getByText('conjugated form')).toBeOnTheScreen();
});

test('3. a sentence of seven words becomes chips that open their pages', async () => {
  await searchFor('私は母と本を読む');
  for (const word of ['私', 'は', '母', 'と', '本', 'を', '読む']) {
    expect(await screen.findByTestId(`chip ${word}`)).toBeOnTheScreen();
  }
  await tap(screen.getByTestId('chip 母'));
  expect(await screen.findByRole('heading', { name: 'Meanings' })).toBeOnTheScreen();
  expect(screen.getAllByText('mother')[0]).toBeOnTheScreen();
});

describe('11. example phrases', () => {
  async function readingsInExamples() {
    await openWord('駅');
    await screen.findByRole('heading', { name: 'Examples' });
    return screen.getAllByTestId(/^p_/).flatMap(row => within(row).queryAllByText('えき'));
  }

  test('show readings at first', async () => {
    expect(await readingsInExamples()).not.toHaveLength(0);
  });

  test('show none once furigana is turned off', async () => {
    await press('Settings');
    await press(/Furigana/, 'switch');
    await press('Back');
    expect(await readingsInExamples()).toHaveLength(0);
  });
});
