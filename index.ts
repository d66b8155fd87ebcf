import '~/services/device/cryptoPolyfill';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from './createApp';

import { getApiUrl } from '~/config/apiUrl';
import { createDeviceAccountServices } from '~/services/device/accountServices';
import { deviceDatePicker } from '~/services/device/datePicker';
import { createDeviceFileSharing } from '~/services/device/deviceFileSharing';
import { deviceHaptics } from '~/services/device/haptics';
import { getDeviceLocale } from '~/services/device/locale';
import { createNotifeeScheduler } from '~/services/device/notifeeScheduler';

void preventAutoHideAsync();

registerRootComponent(
  createApp({
    ...createDeviceAccountServices(getApiUrl()),
    datePicker: deviceDatePicker,
    fileSharing: createDeviceFileSharing(),
    getLocale: getDeviceLocale,
    haptics: deviceHaptics,
    notificationScheduler: createNotifeeScheduler(),
  })
);
