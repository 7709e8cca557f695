import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { DatePicker } from './date-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LocaleSource } from './locale';
import type { Notifications } from './notifications';
import type { RandomSource } from './random';
import type { KeyValueStorage } from './storage';
import type { SystemUi } from './system-ui';

/** Every outside dependency. An entry point creates them and passes them to the root component. */
export type Services = {
  storage: KeyValueStorage;
  billing: Billing;
  haptics: Haptics;
  systemUi: SystemUi;
  clipboard: Clipboard;
  random: RandomSource;
  locale: LocaleSource;
  files: Files;
  notifications: Notifications;
  DatePicker: DatePicker;
};
