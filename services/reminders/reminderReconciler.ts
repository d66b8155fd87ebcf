import { millisecondsInHour } from 'date-fns/constants';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from './notificationScheduler';
import { buildNotification, getNotificationId } from './reminderNotification';

import { getExpectedReminders, type ReminderRecords } from '~/domain/reminders';
import type { Clock } from '~/services/clock';
import type { Formatter } from '~/services/locale/formatter';
import { createTaskQueue } from '~/services/taskQueue';

/** How long Android may delay an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

export interface ReconcileRequest {
  records: ReminderRecords;
  format: Formatter;
  /** False in the background, where the system cannot show its permission prompt. */
  canPrompt: boolean;
}

/** Calls run one at a time, in order, so the scheduler ends in the state of the last call. */
export interface ReminderReconciler {
  /** Makes the scheduler hold exactly the expected reminders. Resolves with the permission. */
  reconcile(request: ReconcileRequest): Promise<NotificationPermission>;
  cancelAll(): Promise<void>;
}

export function createReminderReconciler(
  scheduler: NotificationScheduler,
  clock: Clock
): ReminderReconciler {
  const queue = createTaskQueue();
  // What this process has scheduled, and under which permission. The first run therefore
  // reschedules everything, which also restores alarms that Android dropped on a force stop.
  const writtenById = new Map<string, ScheduledNotification>();
  let writtenPermission: NotificationPermission | null = null;

  async function reconcile(request: ReconcileRequest): Promise<NotificationPermission> {
    const { records, format, canPrompt } = request;
    const expected = getExpectedReminders(records, clock.now()).map((reminder) =>
      buildNotification(reminder, records.profile.timeZone, format)
    );

    let permission = await scheduler.getPermission();
    if (permission === 'undetermined' && canPrompt && expected.length > 0) {
      permission = await scheduler.requestPermission();
    }
    if (permission !== writtenPermission) writtenById.clear();
    writtenPermission = permission;

    const scheduledIds = await scheduler.getScheduledIds();
    await cancelUnexpected(scheduledIds, expected, records);
    if (permission === 'granted' || permission === 'grantedInexact') {
      await scheduleMissing(scheduledIds, expected);
    }
    return permission;
  }

  async function cancelUnexpected(
    scheduledIds: string[],
    expected: ScheduledNotification[],
    records: ReminderRecords
  ): Promise<void> {
    const expectedIds = expected.map(({ id }) => id);
    const unexpectedIds = difference(scheduledIds, expectedIds);
    if (unexpectedIds.length === 0) return;
    await scheduler.cancel(difference(unexpectedIds, listOverdueIds(records, clock.now())));
  }

  async function scheduleMissing(
    scheduledIds: string[],
    expected: ScheduledNotification[]
  ): Promise<void> {
    for (const notification of expected) {
      const { id, timestampMs } = notification;
      const isCurrent = scheduledIds.includes(id) && isEqual(writtenById.get(id), notification);
      // The time can pass while the prompt is open, and the scheduler rejects a past time.
      if (isCurrent || timestampMs <= clock.now()) continue;
      await scheduler.schedule(notification);
      writtenById.set(id, notification);
    }
  }

  return {
    reconcile: (request) => queue.enqueue(() => reconcile(request)),
    cancelAll: () =>
      queue.enqueue(() => {
        writtenById.clear();
        return scheduler.cancelAll();
      }),
  };
}

/** Returns the reminders that are due but may still be waiting for an inexact alarm. */
function listOverdueIds(records: ReminderRecords, nowMs: number): string[] {
  return getExpectedReminders(records, nowMs - MAX_DELIVERY_DELAY_MS)
    .filter(({ timestampMs }) => timestampMs <= nowMs)
    .map(getNotificationId);
}
