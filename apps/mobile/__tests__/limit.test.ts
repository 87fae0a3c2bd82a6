import { MINUTE_MS } from '@fudemichi/study';
import { act, screen } from '@testing-library/react-native';
import { launch, press, relaunch, returnToApp } from '../test/app';
import { deviceAfterSessions, deviceWith, storedOn } from '../test/device';
import { leaveSession, openCharacter, startPractice } from '../test/journeys';

const isUnlimited = device => storedOn(device).entitlement.unlimited;

describe('the day’s count', () => {
  test('includes a session that was left at its first item', async () => {
    await launch(deviceWith());
    await startPractice();
    await leaveSession();
    expect(await screen.findByText('1 session today · 4 free left')).toBeOnTheScreen();
  });

  test('stops a session that is started from a page', async () => {
    await launch(deviceAfterSessions(5));
    await openCharacter('山');
    await press('Practice');
    expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('renews at midnight while the app stays open', async () => {
    const device = deviceAfterSessions(5);
    device.time = Date.parse('2027-03-10T23:59:59.900Z');
    await launch(device);
    await screen.findByText(/0 free left/);
    device.time += 100;
    expect(await screen.findByText(/5 free left/)).toBeOnTheScreen();
  });

  test.each([
    [['Asia/Tokyo'], 0],
    [['Pacific/Auckland'], 5],
    [['Pacific/Auckland', 'UTC'], 0],
  ])('follows the local date from noon in London to %j, leaving %d', async (zones, left) => {
    const device = await launch(deviceAfterSessions(5));
    await screen.findByText(/0 free left/);
    for (const zone of zones) {
      device.zone = zone;
      device.time += MINUTE_MS;
      await returnToApp(device);
    }
    expect(screen.getByText(new RegExp(`${left} free left`))).toBeOnTheScreen();
  });
});

describe('Upgrade', () => {
  async function atTheLimit(outcome = 'purchased') {
    const device = deviceAfterSessions(5);
    device.purchases.outcome = outcome;
    await launch(device);
    await startPractice();
    return device;
  }

  test.each([
    ['cancelled', /Nothing was charged/],
    ['failed', /did not go through/],
    ['pending', /waiting for payment or approval/],
  ])('says calmly that a purchase is %s', async (outcome, news) => {
    await atTheLimit(outcome);
    await press(/Buy for/);
    expect(await screen.findByText(news)).toBeOnTheScreen();
  });

  test('starts the session when a pending purchase goes through', async () => {
    const device = await atTheLimit('pending');
    await press(/Buy for/);
    await act(async () => device.purchases.setOwned(true));
    expect(await screen.findByLabelText('Writing canvas')).toBeOnTheScreen();
  });

  test('can try again when the store was out of reach', async () => {
    const device = await atTheLimit('unavailable');
    await screen.findByText(/store cannot be reached/);
    device.purchases.outcome = 'purchased';
    await press('Try again');
    expect(await screen.findByRole('button', { name: /Buy for/ })).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await atTheLimit();
    await press('Restore');
    expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
  });
});

describe('the unlock', () => {
  async function launchAsOwner(parts = {}) {
    const device = deviceWith({}, parts);
    device.purchases.setOwned(true);
    return launch(device);
  }

  test('is found at launch on a new device', async () => {
    expect(isUnlimited(await launchAsOwner())).toBe(true);
  });

  test('stays while the store is out of reach', async () => {
    const device = await launchAsOwner();
    device.purchases.outcome = 'unavailable';
    await relaunch(device);
    expect(isUnlimited(device)).toBe(true);
  });

  test('goes when the store announces a refund', async () => {
    const device = await launchAsOwner();
    await act(async () => device.purchases.setOwned(false));
    expect(isUnlimited(device)).toBe(false);
  });
});
