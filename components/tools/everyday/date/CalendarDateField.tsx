import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook, usePalette } from '@/context/palette';
import { useServices } from '@/context/services';
import { toCalendarDate } from '@/lib/tools/calendar-date';
import type { Field } from '@/lib/tools/form/fields';
import { FieldFrame } from '../../shared/FieldFrame';
import { PagingLock } from '../../shared/PagingLock';
import { formatDate, formatWeekday } from './date-text';

type Props = { label: string; field: Field };

/** A button that shows a date and opens the platform's date picker. */
export function CalendarDateField({ label, field }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [date, weekday] = [formatDate(field.value), formatWeekday(field.value)];
  return (
    <FieldFrame label={label} error={field.error}>
      <View
        style={[styles.frame, isOpen && styles.openFrame, field.error !== undefined && styles.invalidFrame]}
      >
        <Touchable
          accessibilityLabel={`${label}: ${weekday}, ${date}`}
          aria-expanded={isOpen}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(!isOpen);
          }}
          style={styles.button}
        >
          <Icon name={isOpen ? 'chevron-up' : 'calendar-outline'} color="accent" />
          <View style={styles.text}>
            <AppText variant="strong">{date}</AppText>
            <AppText variant="caption" color="secondaryText">
              {weekday}
            </AppText>
          </View>
        </Touchable>
        <Button
          label="Today"
          accessibilityLabel={`Set ${label.toLowerCase()} to today`}
          variant="plain"
          isCompact
          onPress={() => {
            setIsOpen(false);
            field.onChange(toCalendarDate(new Date()));
          }}
        />
      </View>
      {isOpen && (
        <PagingLock>
          <View style={styles.picker}>
            <DatePicker
              label={label}
              value={field.value}
              accentColor={palette.accent}
              colorScheme={palette.scheme}
              onChange={field.onChange}
              onClose={() => setIsOpen(false)}
            />
          </View>
        </PagingLock>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.inset,
  },
  openFrame: { borderColor: palette.accent },
  invalidFrame: { borderColor: palette.danger },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
  // The iOS calendar needs the card's full width on a small phone.
  picker: { alignItems: 'center', marginHorizontal: -SPACE.lg },
}));
