import { storeBillingModule } from '@/modules/store-billing';
import { createBilling } from './billing';
import { deviceClipboard } from './clipboard';
import { DeviceDatePicker } from './date-picker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocaleSource } from './locale';
import { deviceNotifications } from './notifications';
import { deviceRandomSource } from './random';
import type { Services } from './services';
import { deviceStorage } from './storage';
import { deviceSystemUi } from './system-ui';

export function createDeviceServices(): Services {
  return {
    storage: deviceStorage,
    billing: createBilling(storeBillingModule),
    haptics: deviceHaptics,
    systemUi: deviceSystemUi,
    clipboard: deviceClipboard,
    random: deviceRandomSource,
    locale: deviceLocaleSource,
    files: deviceFiles,
    notifications: deviceNotifications,
    DatePicker: DeviceDatePicker,
  };
}
