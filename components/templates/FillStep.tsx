import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberInput } from '@/components/ui/NumberInput';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { FONT_FAMILY, MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useCalculatorValue } from '@/context/sessions';
import { formatNumber, roundForDisplay } from '@/lib/number-format/format-number';
import { isIncompleteNumber, parseFillValue } from '@/lib/templates/fill';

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
  const calculatorValue = roundForDisplay(useCalculatorValue() ?? 0);
  const isFocused = useIsFocused();
  const [inputValue, setInputValue] = useState(lastValue ?? '');
  const [isRejected, setIsRejected] = useState(false);

  const value = parseFillValue(inputValue);
  const isErrorShown = !value.ok && (isRejected || !isIncompleteNumber(inputValue));

  function handleChange(nextInputValue: string): void {
    setIsRejected(false);
    setInputValue(nextInputValue);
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
        <NumberInput
          label={name}
          isLabelHidden
          isSigned
          value={inputValue}
          onChange={handleChange}
          onSubmitEditing={handleNext}
          error={isErrorShown ? value.error : null}
          note={lastValue && `Last used: ${formatNumber(lastValue, numberFormat)}`}
          returnKeyType={isLastStep ? 'done' : 'next'}
          submitBehavior="submit"
          autoFocus
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.input}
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
      {calculatorValue !== '0' && (
        <Button
          label={`Use ${formatNumber(calculatorValue, numberFormat)} from the calculator`}
          icon="calculator-outline"
          variant="plain"
          isCompact
          onPress={() => handleChange(calculatorValue)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54, fontFamily: FONT_FAMILY.semibold, fontSize: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3 },
});
