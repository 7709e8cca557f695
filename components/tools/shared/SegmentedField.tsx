import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { ChoiceProps } from './ChoiceField';
import { FieldFrame } from './FieldFrame';

/** One choice among two to four short options on a single track, such as a tool's mode. */
export function SegmentedField<Value>({
  label,
  isLabelHidden,
  field,
  options,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={field.error}>
      <View role="radiogroup" accessibilityLabel={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.accessibilityLabel ?? option.label}
              onPress={() => field.onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'accent' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 1,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  label: { textAlign: 'center' },
}));
