import { screen } from '@testing-library/react-native';
import { roles } from '../src/theme/tokens';
import { choose, launch, press, relaunch } from '../test/app';
import { deviceWith } from '../test/device';

test('the chosen theme is in use after a relaunch', async () => {
  const device = await launch(deviceWith());
  await press('Settings');
  await choose('Dark');
  await relaunch(device);
  expect(screen.getByText('Fudemichi')).toHaveStyle({ color: roles.dark.ink });
});
