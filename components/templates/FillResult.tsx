import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MIN_TARGET_SIZE, SPACE } from '@/constants/tokens';
import { useCopyText } from '@/context/clipboard';
import { useLocale } from '@/context/locale';
import { useSendToCalculator } from '@/context/sessions';
import { useSetting } from '@/context/settings';
import type { Calculation } from '@/lib/calculator/calculator-state';
import type { Bindings } from '@/lib/expression/evaluate';
import { formatExpression } from '@/lib/expression/format-expression';
import { formatNumber, formatNumberForCopy } from '@/lib/number-format/format-number';
import type { Result } from '@/lib/result';

type Props = {
  outcome: Result<Calculation>;
  /** The template's rounding, which takes precedence over the display setting. */
  decimalPlaces: number | null;
  placeholders: string[];
  values: Bindings;
  onShowStep: (stepIndex: number) => void;
};

export function FillResult({ outcome, decimalPlaces, placeholders, values, onShowStep }: Props): ReactNode {
  const { numberFormat } = useLocale();
  const copyText = useCopyText();
  const sendToCalculator = useSendToCalculator();
  const defaultDecimalPlaces = useSetting('decimalPlaces');
  const shownDecimalPlaces = decimalPlaces ?? defaultDecimalPlaces;
  const resultText = outcome.ok
    ? formatNumber(outcome.value.result, numberFormat, shownDecimalPlaces)
    : 'Error';
  useAnnouncement(outcome.ok ? `Result ${resultText}` : `Error. ${outcome.error}`);

  return (
    <>
      <GradientCard style={styles.card}>
        <View style={styles.cardHeader}>
          <AppText variant="label" color="onGradientSecondary">
            Result
          </AppText>
          {outcome.ok && (
            <IconButton
              icon="copy-outline"
              variant="onGradient"
              accessibilityLabel="Copy result"
              onPress={() =>
                copyText(formatNumberForCopy(outcome.value.result, numberFormat, shownDecimalPlaces))
              }
            />
          )}
        </View>
        <FittedNumber testID="template-result" text={resultText} maxFontSize={44} color="onGradient" />
        <AppText color="onGradientSecondary">
          {outcome.ok
            ? formatExpression(outcome.value.expression, numberFormat)
            : `${outcome.error} Nothing was added to your history.`}
        </AppText>
      </GradientCard>
      {outcome.ok && (
        <Button
          label="Send to calculator"
          icon="calculator-outline"
          onPress={() => sendToCalculator(outcome.value.result)}
        />
      )}
      <Button
        label="Fill again"
        icon="refresh"
        variant={outcome.ok ? 'secondary' : 'primary'}
        onPress={() => onShowStep(0)}
      />
      <Section title="Values">
        <Card isList>
          {placeholders.map((name, stepIndex) => (
            <ListRow
              key={name}
              title={formatNumber(values.get(name) ?? 0, numberFormat)}
              subtitle={name}
              accessibilityHint="Changes this value"
              accessory={<Icon name="create-outline" size={18} color="secondaryText" />}
              onPress={() => onShowStep(stepIndex)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, paddingTop: SPACE.md },
  cardHeader: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
