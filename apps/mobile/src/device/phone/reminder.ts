import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';
import { roles } from '../../theme/tokens';
import type { Reminder } from '../services';
import { clock } from './clock';
import { nextOccurrence } from './nextOccurrence';

/** Names the channel and the notification. Scheduling an id again replaces what it had. */
const ID = 'daily-reminder';

export const reminder: Reminder = {
  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
    return !(await notifee.isChannelBlocked(ID));
  },

  async askPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    return reminder.isAllowed();
  },

  async schedule(time, { title, body }) {
    await notifee.createChannel({ id: ID, name: 'Daily reminder' });
    await notifee.createTriggerNotification(
      {
        id: ID,
        title,
        body,
        data: { time },
        android: {
          channelId: ID,
          smallIcon: 'ic_notification',
          color: roles.light.accent,
          pressAction: { id: 'default' },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: nextOccurrence(time, clock.now(), clock.timeZone()),
        repeatFrequency: RepeatFrequency.DAILY,
        // The one kind of alarm that wakes a dozing phone without the exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: () => notifee.cancelTriggerNotification(ID),

  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
};

async function scheduleAgain(): Promise<void> {
  const scheduled = await notifee.getTriggerNotifications();
  const ours = scheduled.find(({ notification }) => notification.id === ID);
  if (!ours) return;
  const { data, title = '', body = '' } = ours.notification;
  await reminder.schedule(String(data?.time), { title, body });
}

async function scheduleAgainOnDelivery({ type }: Event): Promise<void> {
  if (type === EventType.DELIVERED) await scheduleAgain();
}

/**
 * iOS repeats the reminder by the clock face, but Android every 24 hours, which is an hour out
 * after daylight saving and nine after a flight to Tokyo. So it is set again after each delivery
 * and each change of zone. Both can come with no screen mounted, so an entry point calls this.
 */
export function keepReminderOnLocalTime(): void {
  notifee.onForegroundEvent(scheduleAgainOnDelivery);
  notifee.onBackgroundEvent(scheduleAgainOnDelivery);
  // TimeZoneWorker.kt starts this task.
  AppRegistry.registerHeadlessTask('TimeZoneChanged', () => scheduleAgain);
}
