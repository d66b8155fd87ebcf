import type { AccountServices } from './accountServices';
import type { FileSharing } from './export/fileSharing';
import type { DatePicker } from './interaction/datePicker';
import type { Haptics } from './interaction/haptics';
import type { DeviceLocale } from './locale/deviceLocale';
import type { NotificationScheduler } from './reminders/notificationScheduler';

/** Every outside dependency of the app. An entry point passes them to `createApp`. */
export interface AppServices extends AccountServices {
  datePicker: DatePicker;
  fileSharing: FileSharing;
  getLocale(): DeviceLocale;
  haptics: Haptics;
  notificationScheduler: NotificationScheduler;
}
