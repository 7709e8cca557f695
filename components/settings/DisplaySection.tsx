import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { GradientCard } from '@/components/ui/GradientCard';
import { Section } from '@/components/ui/Section';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import { formatExpression } from '@/lib/expression/format-expression';
import { formatNumber } from '@/lib/number-format/format-number';
import { MAX_DISPLAY_FONT_SCALE, MIN_DISPLAY_FONT_SCALE } from '@/lib/settings/settings';
import { DecimalPlacesRow } from './DecimalPlacesRow';
import { NumberFormatRow } from './NumberFormatRow';
import { PreviewChoice } from './PreviewChoice';

const EXAMPLE = { expression: '2469÷2', result: '1234.5' };
const EXPRESSION_FONT_SIZE = 16;
const RESULT_FONT_SIZE = 40;

const FONT_SCALE_OPTIONS = [
  { value: MIN_DISPLAY_FONT_SCALE, label: 'S', accessibilityLabel: 'Small' },
  { value: 1, label: 'M', accessibilityLabel: 'Medium' },
  { value: 1.2, label: 'L', accessibilityLabel: 'Large' },
  { value: MAX_DISPLAY_FONT_SCALE, label: 'XL', accessibilityLabel: 'Extra large' },
];

function DisplayPreview(): ReactNode {
  const { numberFormat } = useLocale();
  const fontScale = useSetting('fontScale');
  const decimalPlaces = useSetting('decimalPlaces');
  const fontSize = EXPRESSION_FONT_SIZE * fontScale;
  return (
    <GradientCard style={styles.display}>
      <AppText
        color="onGradientSecondary"
        allowFontScaling={false}
        style={[styles.expression, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {formatExpression(EXAMPLE.expression, numberFormat)}
      </AppText>
      <FittedNumber
        testID="display-preview-value"
        text={formatNumber(EXAMPLE.result, numberFormat, decimalPlaces)}
        maxFontSize={RESULT_FONT_SIZE * fontScale}
        color="onGradient"
        align="right"
      />
    </GradientCard>
  );
}

export function DisplaySection(): ReactNode {
  return (
    <Section title="Display">
      <Card isList>
        <PreviewChoice name="fontScale" title="Text size" options={FONT_SCALE_OPTIONS}>
          <DisplayPreview />
        </PreviewChoice>
        <DecimalPlacesRow />
        <NumberFormatRow />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The height is fixed, so that the chips do not move under the finger.
  display: { height: 112, justifyContent: 'center', paddingHorizontal: SPACE.lg, borderRadius: RADIUS.card },
  expression: { textAlign: 'right' },
});
