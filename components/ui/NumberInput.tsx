import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import {
  formatInputValue,
  isDecimalString,
  parseInputText,
  removeStaleGrouping,
  type NumberInputOptions,
} from '@/lib/number-format/number-editing';
import { MINUS_SIGN } from '@/lib/number-format/number-format';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

// Longer than any text that parseNumber accepts, so truncated text is an error and never another number.
const MAX_TEXT_LENGTH = 120;

export type NumberInputProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'leading'> &
  Omit<NumberInputOptions, 'isPercent'> & {
    /** A decimal string, an empty string, or the typed text when that is not a number. */
    value: string;
    onChange: (value: string) => void;
    prefix?: string;
    suffix?: string;
    /** Adds a sign button, because the iOS number pads have no minus key. */
    isSigned?: boolean;
    isInteger?: boolean;
  };

/** A text field for one number in the user's number format. It regroups the digits when it loses focus. */
export function NumberInput({
  value,
  onChange,
  prefix,
  suffix,
  isSigned,
  isInteger,
  isSingleSeparatorDecimal,
  minFractionLength,
  trailing,
  onBlur,
  ...props
}: NumberInputProps): ReactNode {
  const { numberFormat } = useLocale();
  const options = { isSingleSeparatorDecimal, minFractionLength, isPercent: suffix?.startsWith('%') };
  const [edit, setEdit] = useState<{ text: string; value: string } | null>(null);
  // A value that was set from outside replaces the typed text.
  const isEdited = edit?.value === value;
  const formattedText = formatInputValue(value, numberFormat, options);
  const text = isEdited ? edit.text : formattedText;

  function handleChangeText(typedText: string): void {
    // Separators that the user typed stay while the user keeps typing.
    const isTyping = isEdited && typedText.length >= text.length;
    const isGroupingStale = isDecimalString(value) && text === formattedText && !isTyping;
    const nextText = isGroupingStale ? removeStaleGrouping(text, typedText, numberFormat) : typedText;
    const nextValue = parseInputText(nextText, numberFormat, options);
    setEdit({ text: nextText, value: nextValue });
    onChange(nextValue);
  }

  function toggleSign(): void {
    handleChangeText(/^[-−]/.test(text) ? text.slice(1) : MINUS_SIGN + text);
  }

  return (
    <TextField
      value={text}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        setEdit(null);
        onBlur?.(event);
      }}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      returnKeyType="done"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      selectTextOnFocus
      maxLength={MAX_TEXT_LENGTH}
      leading={prefix ? <Affix text={prefix} /> : null}
      trailing={
        <>
          {suffix ? <Affix text={suffix} /> : null}
          {(trailing || isSigned) && (
            <View style={styles.buttons}>
              {trailing}
              {isSigned && (
                <SignButton label={props.accessibilityLabel ?? props.label} onPress={toggleSign} />
              )}
            </View>
          )}
        </>
      }
      {...props}
    />
  );
}

function Affix({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="control" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {text}
    </AppText>
  );
}

function SignButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable accessibilityLabel={`Change the sign of ${label}`} onPress={onPress} style={styles.signButton}>
      <AppText variant="heading" color="accent" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        ±
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  signButton: { alignItems: 'center', justifyContent: 'center' },
});
