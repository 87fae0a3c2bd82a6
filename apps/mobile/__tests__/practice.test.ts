import { DAY_MS } from '@fudemichi/study';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launch, openTab, press, relaunch, tap } from '../test/app';
import { deviceWith, freshDevice, storedOn } from '../test/device';
import {
  finishSession,
  leaveSession,
  openCharacter,
  openWord,
  startPractice,
} from '../test/journeys';
import { draw, reversed, strokesOf, write } from '../test/pen';
import { exposureRow, fadingRow, progressRow } from '../test/rows';

const fadingAt = (level, id) => ({ ...fadingRow(id), level });

async function practise(progress, rows = {}, parts = {}) {
  const device = await launch(deviceWith({ progress, ...rows }, parts));
  await startPractice();
  await screen.findByLabelText('Writing canvas');
  return device;
}

describe('a path', () => {
  test('chosen at the start is the one that a session offers', async () => {
    await launch(freshDevice());
    await press(/A kanji path/);
    await press(/JLPT N5/);
    await press(/Start practice/);
    expect(await screen.findByRole('radio', { name: /JLPT N5/ })).toBeChecked();
  });

  test('shows how much of it is learnt', async () => {
    const progress = [...'あいうえお'].map(kana => progressRow(`k_${kana}`, { level: 3 }));
    await launch(deviceWith({ progress }));
    await openTab('Paths');
    expect(await screen.findByRole('button', { name: /^Kana Path/ })).toHaveTextContent(/3%/);
  });

  test('brings what was written to Home days later, as fading', async () => {
    const device = await practise([]);
    await write('あ');
    device.time += 3 * DAY_MS;
    await relaunch(device);
    expect(await screen.findByTestId('k_あ')).toHaveTextContent(/19%/);
  });
});

test('Home shows no more than twenty fading items', async () => {
  const kanji = [...'一二三四五六七八九十日月火水木金土山川田人口目耳手'];
  await launch(deviceWith({ progress: kanji.map(literal => fadingRow(`k_${literal}`)) }));
  expect(await screen.findAllByTestId(/^k_/)).toHaveLength(20);
});

test('an item that the dictionary lacks is hidden', async () => {
  await launch(deviceWith({ progress: [fadingRow('w_無い語_ないご')] }));
  expect(await screen.findByText('Nothing is fading.')).toBeOnTheScreen();
});

describe('the prompt', () => {
  test.each([
    [0, ['full outline']],
    [1, ['faded outline']],
    [2, ['first stroke']],
    [3, []],
  ])('at level %d has the guide %j', async (level, guides) => {
    await practise([fadingAt(level, 'k_待')]);
    const shown = screen.queryAllByTestId(/outline|stroke/).map(guide => guide.props.testID);
    expect(shown).toEqual(guides);
  });

  test.each([
    [2, 'k_待'],
    [3, 'w_待つ_まつ'],
  ])('at level %d gives nothing of %s away, in text or in a label', async (level, id) => {
    await practise([fadingAt(level, id)]);
    expect([...screen.queryAllByText(/待/), ...screen.queryAllByLabelText(/待/)]).toHaveLength(0);
  });

  test('tells a kana from its twin', async () => {
    await practise([fadingAt(3, 'k_ぢ')]);
    expect(screen.getByRole('heading', { name: 'ji (di)' })).toBeOnTheScreen();
  });

  test.each([
    ['k_待', 'w_招待_しょうたい', '招〇'],
    ['k_逢', 'w_会う_あう', '〇う'],
    ['k_林', 'w_林檎_りんご', '〇檎'],
  ])('for %s uses the word that it was met in, as it was spelt', async (id, word_id, blanked) => {
    await practise([fadingAt(3, id)], { exposures: [exposureRow(id, { word_id })] });
    expect(screen.getByLabelText(blanked)).toBeOnTheScreen();
  });

  test('can be listened to', async () => {
    const speech = { say: jest.fn(async () => {}) };
    await practise([fadingRow('w_待つ_まつ')], {}, { speech });
    await press('Listen');
    expect(speech.say).toHaveBeenCalledWith('まつ');
  });
});

describe('a session', () => {
  const THREE = [fadingRow('k_一', 4), fadingRow('k_二', 3), fadingRow('k_三', 2)];

  test('announces each verdict', async () => {
    await practise(THREE);
    await draw(...(await strokesOf('一')).map(reversed));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Other way round. Two tries left.',
    );
  });

  test('counts an item right when a stroke is put right in time', async () => {
    const device = await practise(THREE);
    const [stroke] = await strokesOf('一');
    await draw(reversed(stroke), reversed(stroke), stroke);
    expect(storedOn(device).sessions[0].results).toMatchObject([{ correct: true }]);
  });

  test('counts an item wrong, once, after "Show me"', async () => {
    const device = await practise([fadingAt(3, 'k_二')]);
    await press('Show me');
    await write('二');
    expect(storedOn(device).progress).toMatchObject([{ level: 2, wrong: 1 }]);
  });

  test('skips no item on a double tap', async () => {
    await practise(THREE);
    await write('一');
    const next = screen.getByRole('button', { name: 'Next' });
    await act(async () => [1, 2].forEach(() => fireEvent.press(next)));
    expect(screen.getByLabelText('Item 2 of 6')).toBeOnTheScreen();
  });

  test('asks before it is left', async () => {
    await practise(THREE);
    await press('Leave the session');
    await press('Keep writing');
    expect(screen.getByLabelText('Writing canvas')).toBeOnTheScreen();
  });

  test('left halfway keeps what was answered', async () => {
    const device = await practise(THREE);
    await write('一');
    await leaveSession();
    expect(storedOn(device).sessions).toMatchObject([
      { finished_at: null, results: [{ item_id: 'k_一', correct: true }] },
    ]);
  });

  test('takes what was written off Home’s fading list', async () => {
    await practise([fadingRow('k_一')]);
    await write('一');
    await finishSession();
    expect(await screen.findByText('Nothing is fading.')).toBeOnTheScreen();
  });

  test('ends on each item’s change in strength and when it fades next', async () => {
    await practise([fadingRow('k_一')]);
    await write('一');
    await press('Finish');
    expect(screen.getByRole('button', { name: /14% → 100%/ })).toHaveTextContent(/fades in a day/);
  });
});

describe('a word', () => {
  test('is recorded with its kanji, but not its kana', async () => {
    const device = await launch(deviceWith());
    await openWord('行く');
    await press('Practice');
    await write('行く');
    expect(storedOn(device).progress.map(row => row.item_id)).toEqual(['w_行く_いく', 'k_行']);
  });

  test('fills in as it is written', async () => {
    await practise([fadingAt(3, 'w_火山_かざん')]);
    await write('火');
    expect(screen.getByLabelText('火〇')).toBeOnTheScreen();
  });

  test('is wrong when one character was, and so is only that kanji', async () => {
    const device = await practise([fadingAt(3, 'w_火山_かざん')]);
    await press('Show me');
    await write('火山');
    const missed = storedOn(device).progress.filter(row => row.wrong > 0);
    expect(missed.map(row => row.item_id)).toEqual(['w_火山_かざん', 'k_火']);
  });
});

test('a phrase is written without its punctuation', async () => {
  await launch(deviceWith());
  await openWord('雨');
  await screen.findByRole('heading', { name: 'Examples' });
  const [example] = screen.getAllByLabelText(/雨.*。$/);
  const text = example.props['aria-label'];
  await tap(example);
  await screen.findByRole('heading', { name: 'Words in this phrase' });
  await press('Practice');
  await write(text.replace(/\p{P}/gu, ''));
  expect(screen.getByText('Well written.')).toBeOnTheScreen();
});

describe('look-alikes', () => {
  test('末 written for 未 is shown beside it', async () => {
    await practise([fadingAt(3, 'k_未')]);
    await write('末');
    expect(screen.getByLabelText(/You wrote 末/)).toBeOnTheScreen();
  });

  test('inside a word are compared, and then the word goes on', async () => {
    await practise([fadingAt(3, 'w_未来_みらい')]);
    await write('末');
    await press('Next');
    expect(screen.getByText('Now the kanji for “come”')).toBeOnTheScreen();
  });

  test('that were mixed up are offered together by Summary', async () => {
    const device = await practise([fadingAt(3, 'k_未')]);
    await write('末');
    await press('Finish');
    await press(/Practise them together/);
    await screen.findByLabelText('Writing canvas');
    expect(new Set(storedOn(device).sessions[1].item_ids)).toEqual(new Set(['k_未', 'k_末']));
  });

  test('of a kana are practised together from its page', async () => {
    const device = await launch(deviceWith());
    await openCharacter('シ');
    await press(/Practise together/);
    await screen.findByLabelText('Writing canvas');
    expect(storedOn(device).sessions).toMatchObject([
      { source: 'similar', item_ids: expect.arrayContaining(['k_シ', 'k_ツ']) },
    ]);
  });
});
