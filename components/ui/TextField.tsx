import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook, usePalette } from '@/context/palette';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown under the field while there is no error. */
  note?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  note,
  leading,
  trailing,
  containerStyle,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || note;
  useAnnouncement(isFocused ? error : null);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={message}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.accent}
          keyboardAppearance={palette.scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
      {message ? (
        <AppText variant="caption" color={error ? 'danger' : 'secondaryText'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.inset,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    flex: 1,
    minWidth: 44,
    minHeight: 46,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 17,
    color: palette.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 160, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
