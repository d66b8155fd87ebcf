export interface ScheduledNotification {
  /** Scheduling an `id` again replaces the earlier notification. */
  id: string;
  timestampMs: number;
  title: string;
  body: string;
  /** The in-app path that a press opens. */
  route: string;
}

/** `grantedInexact`: Android shows notifications, but may delay each by up to an hour. */
export type NotificationPermission = 'undetermined' | 'denied' | 'grantedInexact' | 'granted';

export type NotificationPressListener = (route: string) => void;

/** The operating system's store of local notifications. */
export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt and resolves with the user's answer. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system page that allows this app's notifications. */
  openNotificationSettings(): Promise<void>;
  /** Opens the system page that changes `grantedInexact` to `granted`. */
  openExactAlarmSettings(): Promise<void>;
  /** Returns the ids of the notifications that are scheduled and not yet delivered. */
  getScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /**
   * Reports each press once, including a press that launched the app before the subscription.
   * Returns the function that unsubscribes.
   */
  subscribeToPresses(listener: NotificationPressListener): () => void;
}
