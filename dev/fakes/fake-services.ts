import { getRandomValues, randomUUID } from 'node:crypto';
import type { Clipboard } from '@/services/clipboard';
import type { HapticEffect, Haptics } from '@/services/haptics';
import type { DeviceLocale } from '@/services/locale';
import type { Services } from '@/services/services';
import { createFakeBilling } from './fake-billing';
import { createFakeFiles } from './fake-files';
import { createFakeNotifications } from './fake-notifications';
import { createMemoryStorage } from './memory-storage';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  decimalSeparator: '.',
  groupSeparator: ',',
  currencyCode: 'USD',
  measurementSystem: 'imperial',
  uses24HourClock: false,
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  currencyCode: 'EUR',
  measurementSystem: 'metric',
  uses24HourClock: true,
};

function createFakeClipboard(): Clipboard & { text: string; readCount: number } {
  const clipboard = {
    text: '',
    readCount: 0,
    async readText() {
      clipboard.readCount += 1;
      return clipboard.text;
    },
    async writeText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeHaptics(): Haptics & { effects: HapticEffect[] } {
  const effects: HapticEffect[] = [];
  return { effects, play: (effect) => void effects.push(effect) };
}

/** Services for tests and benchmarks, which run in Node. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  const storage = overrides.storage ?? createMemoryStorage();
  return {
    storage,
    billing: createFakeBilling(storage),
    haptics: createFakeHaptics(),
    systemUi: { setColorScheme: () => {}, focusScreenReader: () => {} },
    clipboard: createFakeClipboard(),
    random: { fillRandomValues: (values) => void getRandomValues(values), createId: randomUUID },
    locale: { getLocale: () => US_LOCALE },
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    DatePicker: () => null,
    ...overrides,
  };
}
