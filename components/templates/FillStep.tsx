import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { FONT_FAMILY, MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useCalculatorValue } from '@/context/sessions';
import { formatNumber } from '@/lib/number-format/format-number';
import { isIncompleteNumber, parseFillValue, toggleSign } from '@/lib/templates/fill';

type Props = {
  name: string;
  lastValue: string | undefined;
  isLastStep: boolean;
  onNext: (value: string) => void;
  /** Absent on the first step. Receives the field's value, or null when it is invalid. */
  onBack?: (value: string | null) => void;
};

export function FillStep({ name, lastValue, isLastStep, onNext, onBack }: Props): ReactNode {
  const { numberFormat } = useLocale();
  const calculatorValue = useCalculatorValue();
  const isFocused = useIsFocused();
  const lastText = lastValue === undefined ? '' : formatNumber(lastValue, numberFormat);
  const [text, setText] = useState(lastText);
  const [isRejected, setIsRejected] = useState(false);

  const value = parseFillValue(text, numberFormat);
  const isErrorShown = !value.ok && (isRejected || !isIncompleteNumber(text));
  const calculatorText = formatNumber(calculatorValue ?? 0, numberFormat);

  function handleChangeText(nextText: string): void {
    setIsRejected(false);
    setText(nextText);
  }

  function handleNext(): void {
    if (value.ok) onNext(value.value);
    else setIsRejected(true);
  }

  function handleBack(): void {
    onBack?.(value.ok ? value.value : null);
  }

  useBackHandler(handleBack, isFocused && onBack !== undefined);

  return (
    <>
      <Card>
        <AppText role="heading" aria-level={2} variant="heading">
          Enter {name}
        </AppText>
        <TextField
          label={name}
          isLabelHidden
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={handleNext}
          error={isErrorShown ? value.error : null}
          note={lastText === '' ? undefined : `Last used: ${lastText}`}
          keyboardType="decimal-pad"
          returnKeyType={isLastStep ? 'done' : 'next'}
          submitBehavior="submit"
          autoFocus
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.input}
          // The iOS decimal pad has no minus key.
          trailing={
            <Touchable
              accessibilityLabel="Change sign"
              onPress={() => handleChangeText(toggleSign(text))}
              style={styles.signButton}
            >
              <AppText variant="title" color="accent" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                ±
              </AppText>
            </Touchable>
          }
        />
      </Card>
      <View style={styles.buttons}>
        {onBack && (
          <Button
            label="Back"
            accessibilityLabel="Back one step"
            variant="secondary"
            onPress={handleBack}
            style={styles.backButton}
          />
        )}
        <Button label={isLastStep ? 'Calculate' : 'Next'} onPress={handleNext} style={styles.nextButton} />
      </View>
      {calculatorText !== '0' && (
        <Chip
          label={`Use ${calculatorText} from the calculator`}
          onPress={() => handleChangeText(calculatorText)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54, fontFamily: FONT_FAMILY.semibold, fontSize: 20 },
  signButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3 },
});
