import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import escape from 'lodash/escape';
import { Linking, Platform } from 'react-native';

import { t } from '~/locales';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '~/services/reminders/notificationScheduler';
import { createPressEmitter } from '~/services/reminders/pressEmitter';

const CHANNEL_ID = 'reminders';
const SMALL_ICON = 'notification_icon';
const PERMISSION_REQUESTED_KEY = 'device:notificationPermissionRequested';

/** Call while the bundle loads: notifee needs its background handler before the first render. */
export function createNotifeeScheduler(): NotificationScheduler {
  return {
    getPermission,
    requestPermission,
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    schedule: scheduleNotification,
    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: registerPressHandlers(),
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android reports DENIED before the first prompt as well as after a refusal.
    const wasRequested =
      Platform.OS === 'ios' || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }
  if (await notifee.isChannelBlocked(CHANNEL_ID)) return 'denied';
  return (await canScheduleExactAlarms()) ? 'granted' : 'grantedInexact';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

function openNotificationSettings(): Promise<void> {
  // `notifee.openNotificationSettings` does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // notifee silently drops an exact trigger when the alarm permission is missing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(
    {
      id: notification.id,
      title: escapeText(notification.title),
      body: escapeText(notification.body),
      data: { route: notification.route },
      android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.timestampMs,
      alarmManager: { type: alarmType },
    }
  );
}

/** notifee renders `title` and `body` as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function registerPressHandlers(): NotificationScheduler['subscribeToPresses'] {
  const pressEmitter = createPressEmitter();
  // A press that launches the app can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();

  function handlePress(notification: Notification | undefined): void {
    const route = notification?.data?.route;
    if (typeof route !== 'string' || pressedIds.has(notification?.id)) return;
    pressedIds.add(notification?.id);
    pressEmitter.emit(route);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    notifee
      .getInitialNotification()
      .then((initialNotification) => handlePress(initialNotification?.notification))
      .catch((error: unknown) => console.warn('notifee.getInitialNotification failed', error));
    return pressEmitter.subscribe(listener);
  };
}
