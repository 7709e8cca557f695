import * as v from 'valibot';
import { FONT_FAMILY, RADIUS, SPACE } from '@/constants/tokens';
import { calendarDateSchema, MAX_DATE, MIN_DATE } from '@/lib/tools/calendar-date';
import type { DatePicker } from '@/services/date-picker';

/** The browser's date input. It is uncontrolled, because a year passes through invalid values while it is typed. */
export const PreviewDatePicker: DatePicker = ({ label, value, accentColor, colorScheme, onChange }) => (
  <input
    type="date"
    autoFocus
    aria-label={label}
    defaultValue={value}
    min={MIN_DATE}
    max={MAX_DATE}
    onChange={({ target }) => v.is(calendarDateSchema, target.value) && onChange(target.value)}
    style={{
      alignSelf: 'stretch',
      height: 46,
      margin: `0 ${SPACE.lg}px`,
      padding: `0 ${SPACE.md}px`,
      border: `1px solid ${accentColor}`,
      borderRadius: RADIUS.input,
      outlineColor: accentColor,
      background: 'none',
      colorScheme,
      fontFamily: FONT_FAMILY.medium,
      fontSize: 17,
    }}
  />
);
