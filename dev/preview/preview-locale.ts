import { deviceLocaleSource, type LocaleSource } from '@/services/locale';

const CURRENCY_CODES_BY_REGION: Record<string, string> = {
  CH: 'CHF',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
};

/** A browser reports neither a currency nor a measurement system, so both are derived from its region. */
export const previewLocaleSource: LocaleSource = {
  getLocale() {
    const locale = deviceLocaleSource.getLocale();
    const regionCode = locale.regionCode ?? 'US';
    return {
      ...locale,
      currencyCode: CURRENCY_CODES_BY_REGION[regionCode] ?? 'USD',
      measurementSystem: regionCode === 'US' ? 'imperial' : 'metric',
    };
  },
};
