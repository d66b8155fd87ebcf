import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { createNotifeeScheduler } from '~/services/device/notifeeScheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const notifeeMock = jest.mocked(notifee);

const NOTIFICATION = {
  id: 'event-1',
  timestampMs: Date.parse('2027-03-20T09:00Z'),
  title: 'Medical',
  body: 'Sat 20 Mar, 10:00',
  route: '/calendar?date=2027-03-20',
};
const PRESSED_NOTIFICATION = { id: NOTIFICATION.id, data: { route: NOTIFICATION.route } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } };

function setPhoneSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

async function scheduleNotification(overrides = {}) {
  await createNotifeeScheduler().schedule({ ...NOTIFICATION, ...overrides });
  const [notification, trigger] = notifeeMock.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

async function subscribeToPresses(scheduler) {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToPresses(listener);
  await notifeeMock.getInitialNotification.mock.results.at(-1).value;
  return { listener, unsubscribe };
}

const emitForegroundEvent = (event) => notifeeMock.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => notifeeMock.onBackgroundEvent.mock.lastCall[0](event);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setPhoneSettings();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe('scheduling', () => {
  test('uses an exact alarm when the phone allows it', async () => {
    const { trigger } = await scheduleNotification();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-03-20T09:00Z'),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('falls back to an inexact alarm without the alarm permission', async () => {
    setPhoneSettings({ alarm: AndroidNotificationSetting.DISABLED });

    const { trigger } = await scheduleNotification();

    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('creates the channel that the notification names', async () => {
    const { notification } = await scheduleNotification();

    expect(notifeeMock.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, name: 'Reminders' })
    );
  });

  test('sets the small icon and a press action that opens the app', async () => {
    const { notification } = await scheduleNotification();

    expect(notification.android).toMatchObject({
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    });
  });

  test("builds a notification that notifee's own validator accepts", async () => {
    const { default: validateNotification } = jest.requireActual(
      '@notifee/react-native/dist/validators/validateNotification'
    );

    const { notification } = await scheduleNotification();

    expect(validateNotification(notification)).toMatchObject(PRESSED_NOTIFICATION);
  });

  test('escapes markup on Android only, where notifee renders HTML', async () => {
    const { notification } = await scheduleNotification({ title: '<b>R&R' });

    expect(notification.title).toBe(
      Platform.select({ android: '&lt;b&gt;R&amp;R', ios: '<b>R&R' })
    );
  });

  test('cancels only the triggers with the given ids', async () => {
    await createNotifeeScheduler().cancel(['event-1']);

    expect(notifeeMock.cancelTriggerNotifications).toHaveBeenCalledWith(['event-1']);
  });

  test('cancelAll also removes delivered notifications', async () => {
    await createNotifeeScheduler().cancelAll();

    expect(notifeeMock.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('permission', () => {
  test('is granted when notifications and exact alarms are allowed', async () => {
    expect(await createNotifeeScheduler().getPermission()).toBe('granted');
  });

  test('is grantedInexact without the alarm permission', async () => {
    setPhoneSettings({ alarm: AndroidNotificationSetting.DISABLED });

    expect(await createNotifeeScheduler().getPermission()).toBe('grantedInexact');
  });

  test('is denied when the channel is blocked', async () => {
    notifeeMock.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createNotifeeScheduler().getPermission()).toBe('denied');
  });

  test('is undetermined before the first prompt', async () => {
    setPhoneSettings({
      authorizationStatus: Platform.select({
        android: AuthorizationStatus.DENIED,
        ios: AuthorizationStatus.NOT_DETERMINED,
      }),
    });

    expect(await createNotifeeScheduler().getPermission()).toBe('undetermined');
  });

  test('stays denied after a refused prompt and a restart', async () => {
    setPhoneSettings({ authorizationStatus: AuthorizationStatus.DENIED });
    await createNotifeeScheduler().requestPermission();

    expect(await createNotifeeScheduler().getPermission()).toBe('denied');
  });

  test("opens the phone's settings with the call that the platform supports", async () => {
    const expectedFunction = Platform.select({
      android: notifee.openNotificationSettings,
      ios: Linking.openSettings,
    });

    await createNotifeeScheduler().openNotificationSettings();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  test('reports a press in the foreground', async () => {
    const { listener } = await subscribeToPresses(createNotifeeScheduler());

    emitForegroundEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['/calendar?date=2027-03-20']]);
  });

  test('reports a background press that precedes the subscription', async () => {
    const scheduler = createNotifeeScheduler();
    await emitBackgroundEvent(PRESS_EVENT);

    const { listener } = await subscribeToPresses(scheduler);

    expect(listener.mock.calls).toEqual([['/calendar?date=2027-03-20']]);
  });

  test('reports the notification that launched the app', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });

    const { listener } = await subscribeToPresses(createNotifeeScheduler());

    expect(listener.mock.calls).toEqual([['/calendar?date=2027-03-20']]);
  });

  test('reports a launch press once when it also arrives as an event', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    const { listener } = await subscribeToPresses(createNotifeeScheduler());

    emitForegroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a delivery event', async () => {
    const { listener } = await subscribeToPresses(createNotifeeScheduler());

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    const { listener, unsubscribe } = await subscribeToPresses(createNotifeeScheduler());
    unsubscribe();

    emitForegroundEvent(PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});
