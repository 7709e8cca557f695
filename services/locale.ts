import { getLocales } from 'expo-localization';

export type DeviceLocale = {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string | null;
  groupSeparator: string | null;
  currencyCode: string;
  measurementSystem: 'metric' | 'imperial';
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
    };
  },
};
