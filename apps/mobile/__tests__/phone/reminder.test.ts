import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { AppRegistry } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { keepReminderOnLocalTime, reminder } from '../../src/device/phone/reminder';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const MESSAGE = { title: 'A moment to write?', body: 'Whenever you like.' };

const scheduled = new Map();
const onlyScheduled = () => [...scheduled.values()][0];
const nextDelivery = () => new Date(onlyScheduled().trigger.timestamp);

function listenAsAnEntryPoint() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  keepReminderOnLocalTime();
  return {
    deliver: () => notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.DELIVERED }),
    flyTo(zone) {
      getTimeZone.mockReturnValue(zone);
      return registerTask.mock.lastCall[1]()();
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-27T07:00Z') });
  getTimeZone.mockReturnValue('Europe/London');

  scheduled.clear();
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    scheduled.set(notification.id, { notification, trigger }),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id => scheduled.delete(id));
  notifee.getTriggerNotifications.mockImplementation(async () => [...scheduled.values()]);
});

test('the reminder repeats daily from the next time that the clock shows it', async () => {
  await reminder.schedule('08:00', MESSAGE);

  expect(onlyScheduled().trigger).toMatchObject({
    timestamp: Date.parse('2027-03-27T08:00Z'),
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('the alarm is not an exact one', async () => {
  await reminder.schedule('08:00', MESSAGE);

  expect(onlyScheduled().trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

test('scheduling again replaces the reminder', async () => {
  await reminder.schedule('08:00', MESSAGE);
  await reminder.schedule('21:15', MESSAGE);

  expect([...scheduled.keys()]).toEqual([expect.any(String)]);
  expect(nextDelivery()).toEqual(new Date('2027-03-27T21:15Z'));
});

test('a delivery before the clocks go forward sets the next for the same local time', async () => {
  const phone = listenAsAnEntryPoint();
  await reminder.schedule('08:00', MESSAGE);

  jest.setSystemTime(new Date('2027-03-27T08:02Z'));
  await phone.deliver();

  expect(nextDelivery()).toEqual(new Date('2027-03-28T08:00+01:00'));
});

test('a change of zone moves the reminder, with its words, to the new local time', async () => {
  const phone = listenAsAnEntryPoint();
  await reminder.schedule('08:00', MESSAGE);

  await phone.flyTo('Asia/Tokyo');

  expect(nextDelivery()).toEqual(new Date('2027-03-28T08:00+09:00'));
  expect(onlyScheduled().notification).toMatchObject(MESSAGE);
});

test('a change of zone does not bring a cancelled reminder back', async () => {
  const phone = listenAsAnEntryPoint();
  await reminder.schedule('08:00', MESSAGE);
  await reminder.cancel();

  await phone.flyTo('Asia/Tokyo');

  expect(scheduled.size).toBe(0);
});

test.each([
  { status: 'NOT_DETERMINED', channelBlocked: false, allowed: false },
  { status: 'DENIED', channelBlocked: false, allowed: false },
  { status: 'AUTHORIZED', channelBlocked: true, allowed: false },
  { status: 'AUTHORIZED', channelBlocked: false, allowed: true },
  { status: 'PROVISIONAL', channelBlocked: false, allowed: true },
])(
  '$status with channel blocked $channelBlocked is allowed: $allowed',
  async ({ status, channelBlocked, allowed }) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(channelBlocked);

    expect(await reminder.isAllowed()).toBe(allowed);
  },
);
