import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement, useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { ColorScheme } from '@/constants/palette';
import { MAX_DATE, MIN_DATE, toLocalNoon, toCalendarDate } from '@/lib/tools/calendar-date';

/** Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  label: string;
  value: string;
  accentColor: string;
  colorScheme: ColorScheme;
  onChange: (value: string) => void;
  /** Called by a picker that closes itself, after any `onChange`. The owner then unmounts it. */
  onClose: () => void;
};

/** A picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

function getNativeDates(value: string): { value: Date; minimumDate: Date; maximumDate: Date } {
  return {
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(MIN_DATE),
    maximumDate: toLocalNoon(MAX_DATE),
  };
}

/** iOS shows a calendar in place. It stays open, because its month and year wheels also report changes. */
function InlineDatePicker({ label, value, accentColor, colorScheme, onChange }: DatePickerProps): ReactNode {
  return createElement(DateTimePicker, {
    ...getNativeDates(value),
    mode: 'date',
    display: 'inline',
    accessibilityLabel: label,
    accentColor,
    themeVariant: colorScheme,
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  });
}

/** Android shows a dialog through the imperative API; the library's component reopens it on each render. */
function DialogDatePicker({ value, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeDates(value),
      mode: 'date',
      onValueChange: (_event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DeviceDatePicker: DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
