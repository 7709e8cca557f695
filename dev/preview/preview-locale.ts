import { deviceLocaleSource, type LocaleSource } from '@/services/locale';

const CURRENCY_CODES_BY_REGION: Record<string, string> = {
  CH: 'CHF',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
};

/** A browser reports no currency, measurement system or clock setting, so they are derived from its region. */
export const previewLocaleSource: LocaleSource = {
  getLocale() {
    const locale = deviceLocaleSource.getLocale();
    const regionCode = locale.regionCode ?? 'US';
    return {
      ...locale,
      currencyCode: CURRENCY_CODES_BY_REGION[regionCode] ?? 'USD',
      measurementSystem: regionCode === 'US' ? 'imperial' : 'metric',
      uses24HourClock: regionCode !== 'US',
    };
  },
};
