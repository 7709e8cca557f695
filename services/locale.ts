import { getCalendars, getLocales } from 'expo-localization';

export type DeviceLocale = {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string | null;
  groupSeparator: string | null;
  currencyCode: string;
  measurementSystem: 'metric' | 'imperial';
  uses24HourClock: boolean;
};

export type LocaleSource = { getLocale(): DeviceLocale };

export const deviceLocaleSource: LocaleSource = {
  getLocale() {
    const [locale] = getLocales();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode,
      decimalSeparator: locale.decimalSeparator,
      groupSeparator: locale.digitGroupingSeparator,
      currencyCode: locale.currencyCode ?? 'USD',
      measurementSystem: locale.measurementSystem === 'metric' ? 'metric' : 'imperial',
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    };
  },
};
