import type { Reminder } from '../../src/device/services';

export interface FakeReminder extends Reminder {
  allowed: boolean;
  scheduledAt: string | null;
}

export function fakeReminder(): FakeReminder {
  const reminder: FakeReminder = {
    allowed: true,
    scheduledAt: null,
    isAllowed: async () => reminder.allowed,
    askPermission: async () => reminder.allowed,
    async schedule(time) {
      reminder.scheduledAt = time;
    },
    async cancel() {
      reminder.scheduledAt = null;
    },
    async openSystemSettings() {},
  };
  return reminder;
}
