import { screen } from '@testing-library/react-native';
import { launch, press, returnToApp } from '../../test/app';
import { deviceAfterSessions, deviceWith, storedOn } from '../../test/device';
import { startPractice } from '../../test/journeys';

test('4. a sixth Start shows Upgrade, and the session starts after a purchase', async () => {
  await launch(deviceAfterSessions(5));
  await startPractice();
  expect(await screen.findByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  await press('Buy for $14.99');
  expect(await screen.findByLabelText('Writing canvas')).toBeOnTheScreen();
});

test('5. five sessions are free again once the clock is past local midnight', async () => {
  const device = await launch(deviceAfterSessions(5));
  await screen.findByText('5 sessions today · 0 free left');
  device.time = Date.parse('2027-03-11T00:01:00Z');
  await returnToApp(device);
  expect(screen.getByText('0 sessions today · 5 free left')).toBeOnTheScreen();
});

test('12. with notifications denied, the reminder’s time is saved and a message says why', async () => {
  const device = deviceWith();
  device.reminder.allowed = false;
  await launch(device);
  await press('Settings');
  await press(/Daily reminder/, 'switch');
  expect(await screen.findByText('Allow notifications in system settings')).toBeOnTheScreen();
  expect(storedOn(device).settings.reminder_time).toBe('19:00');
});
