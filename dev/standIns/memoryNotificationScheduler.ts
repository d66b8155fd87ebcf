import sortBy from 'lodash/sortBy';

import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '~/services/reminders/notificationScheduler';
import { createPressEmitter } from '~/services/reminders/pressEmitter';

export interface MemoryNotificationScheduler extends NotificationScheduler {
  /** The current permission. Assign it to simulate a change in the phone's settings. */
  permission: NotificationPermission;
  /** The simulated user's answer to the permission prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  openedSettingsPages: ('notifications' | 'exactAlarms')[];
  /** Returns the notifications whose time is still to come, soonest first. */
  getScheduled(): ScheduledNotification[];
  /** Returns the notifications whose time `clock` has reached, oldest first. */
  getDelivered(): ScheduledNotification[];
  /** Simulates a press. Before the app subscribes, this simulates a cold start. */
  pressNotification(notification: Pick<ScheduledNotification, 'route'>): void;
}

export function createMemoryNotificationScheduler(clock: {
  now(): number;
}): MemoryNotificationScheduler {
  const notificationsById = new Map<string, ScheduledNotification>();
  const pressEmitter = createPressEmitter();

  function getNotifications(): ScheduledNotification[] {
    return sortBy([...notificationsById.values()], 'timestampMs');
  }

  const scheduler: MemoryNotificationScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    openedSettingsPages: [],
    getScheduled: () => getNotifications().filter(({ timestampMs }) => timestampMs > clock.now()),
    getDelivered: () => getNotifications().filter(({ timestampMs }) => timestampMs <= clock.now()),
    pressNotification: ({ route }) => pressEmitter.emit(route),
    subscribeToPresses: pressEmitter.subscribe,
    getPermission: async () => scheduler.permission,
    getScheduledIds: async () => scheduler.getScheduled().map(({ id }) => id),

    async requestPermission() {
      scheduler.promptCount += 1;
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    async openNotificationSettings() {
      scheduler.openedSettingsPages.push('notifications');
    },
    async openExactAlarmSettings() {
      scheduler.openedSettingsPages.push('exactAlarms');
    },
    async schedule(notification) {
      if (notification.timestampMs <= clock.now()) {
        throw new RangeError(`timestampMs=${notification.timestampMs} is not in the future`);
      }
      notificationsById.set(notification.id, notification);
    },
    async cancel(ids) {
      ids.forEach((id) => notificationsById.delete(id));
    },
    async cancelAll() {
      notificationsById.clear();
    },
  };
  return scheduler;
}
