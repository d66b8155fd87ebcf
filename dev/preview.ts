// Entry point of the browser preview: the app with stand-ins for what only a phone has.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { browserDatePicker } from './standIns/browserDatePicker';
import { createBrowserFileSharing } from './standIns/browserFileSharing';
import { emulateFontScale } from './standIns/browserFontScale';
import { getBrowserLocale } from './standIns/browserLocale';
import { createMemoryNotificationScheduler } from './standIns/memoryNotificationScheduler';
import { silentHaptics } from './standIns/silentHaptics';
import { createStorageTokenStore } from './standIns/storageTokenStore';

import { createApp } from '~/createApp';
import type { AppServices } from '~/services/appServices';
import { createDeviceAccountServices } from '~/services/device/accountServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:8000`;
const accountServices = createDeviceAccountServices(apiUrl);

const services: AppServices = {
  ...accountServices,
  datePicker: browserDatePicker,
  fileSharing: createBrowserFileSharing(),
  getLocale: getBrowserLocale,
  haptics: silentHaptics,
  notificationScheduler: createMemoryNotificationScheduler(accountServices.clock),
  tokenStore: createStorageTokenStore(accountServices.storage),
};

// Browser tests listen for this event to put the stand-ins into a state.
window.dispatchEvent(new CustomEvent('shoredays:services', { detail: services }));

emulateFontScale();
registerRootComponent(createApp(services));
