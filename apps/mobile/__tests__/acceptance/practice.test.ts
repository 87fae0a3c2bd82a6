import { screen } from '@testing-library/react-native';
import { launch, press } from '../../test/app';
import { deviceWith, storedOn } from '../../test/device';
import { finishSession, openCharacter } from '../../test/journeys';
import { draw, reversed, strokesOf, write } from '../../test/pen';
import { daysAgo, progressRow } from '../../test/rows';

test('6. two correct answers at level 0 give a faded outline in the next session', async () => {
  await launch(deviceWith());
  await openCharacter('山');
  for (let answers = 0; answers < 2; answers++) {
    await press('Practice');
    expect(await screen.findByTestId('full outline')).toBeOnTheScreen();
    await write('山');
    await finishSession();
  }
  await press('Practice');
  expect(await screen.findByTestId('faded outline')).toBeOnTheScreen();
});

test('7. an item of stability 1 reviewed two days ago is fading on Home, at 14%', async () => {
  const progress = [progressRow('k_待', { stability_days: 1, last_reviewed: daysAgo(2) })];
  await launch(deviceWith({ progress }));
  expect(await screen.findByRole('heading', { name: 'Fading' })).toBeOnTheScreen();
  expect(screen.getByTestId('k_待')).toHaveTextContent(/14%/);
});

describe('8. a stroke drawn in reverse', () => {
  let device;
  let stroke;

  beforeEach(async () => {
    device = await launch(deviceWith());
    await openCharacter('一');
    await press('Practice');
    [stroke] = await strokesOf('一');
  });

  test('is marked red, with the reason', async () => {
    await draw(reversed(stroke));
    expect(screen.getByTestId('wrong ink')).toBeOnTheScreen();
    expect(screen.getByText('Other way round. Two tries left.')).toBeOnTheScreen();
  });

  test('is revealed after the third failure', async () => {
    await draw(reversed(stroke), reversed(stroke));
    expect(screen.queryByTestId('revealed stroke')).toBeNull();
    await draw(reversed(stroke));
    expect(screen.getByTestId('revealed stroke')).toBeOnTheScreen();
  });

  test('three times has the item recorded wrong', async () => {
    await draw(reversed(stroke), reversed(stroke), reversed(stroke));
    expect(storedOn(device).progress).toMatchObject([{ item_id: 'k_一', correct: 0, wrong: 1 }]);
  });
});
