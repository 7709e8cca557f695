import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  createLocaleNumberFormat,
  NUMBER_FORMATS,
  type NumberFormat,
} from '@/lib/number-format/number-format';
import type { DeviceLocale } from '@/services/locale';
import { createRequiredContext } from './create-required-context';
import { useServices } from './services';
import { useSetting } from './settings';

/** The device's regional conventions with the user's overrides applied. */
export type AppLocale = Pick<DeviceLocale, 'languageTag' | 'currencyCode' | 'measurementSystem'> & {
  numberFormat: NumberFormat;
  device: DeviceLocale;
};

const [LocaleContext, useLocale] = createRequiredContext<AppLocale>('LocaleContext');

export { useLocale };

function useDeviceLocale(): DeviceLocale {
  const { locale: source } = useServices();
  const [locale, setLocale] = useState(source.getLocale);
  useEffect(() => {
    // Android changes the locale without restarting the app.
    const subscription = AppState.addEventListener('change', () => {
      const nextLocale = source.getLocale();
      setLocale((current) => (shallow(current, nextLocale) ? current : nextLocale));
    });
    return () => subscription.remove();
  }, [source]);
  return locale;
}

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDeviceLocale();
  const numberFormatId = useSetting('numberFormatId');
  const locale: AppLocale = {
    device,
    languageTag: device.languageTag,
    numberFormat: numberFormatId ? NUMBER_FORMATS[numberFormatId] : createLocaleNumberFormat(device),
    currencyCode: useSetting('currencyCode') ?? device.currencyCode,
    measurementSystem: useSetting('measurementSystem') ?? device.measurementSystem,
  };
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
