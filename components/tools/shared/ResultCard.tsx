import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '@/components/ui/AppText';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { GradientCard } from '@/components/ui/GradientCard';
import { IconButton } from '@/components/ui/IconButton';
import { FIXED_COLORS } from '@/constants/palette';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { useCopyText } from '@/context/clipboard';
import { useLocale } from '@/context/locale';
import { useSendToCalculator } from '@/context/sessions';
import { Decimal } from '@/lib/decimal';
import { NO_VALUE } from './use-formatters';
import { usePageLayout } from './use-page-layout';
import { useToolAnnouncement } from './use-tool-announcement';

export type Statistic = { label: string; value: string };

type Props = {
  label: string;
  /** The formatted headline. */
  value?: string;
  /** The headline as a decimal string, which Copy and Send to calculator use. */
  decimalValue?: string | null;
  /** What Copy uses when the headline is not a number. */
  copyText?: string | null;
  /** A sentence under the headline: what it means, or why there is none. */
  message?: string | null;
  /** Up to three tiles. */
  statistics?: Statistic[];
  /** Replaces the Send to calculator button. */
  action?: ReactNode;
  /** Replaces the headline, at the card's full width. */
  children?: ReactNode;
};

export function ResultCard({
  label,
  value = NO_VALUE,
  decimalValue,
  copyText,
  message,
  statistics,
  action,
  children,
}: Props): ReactNode {
  const { isShort } = usePageLayout();
  const isCollapsed = useKeyboardState((keyboard) => isShort && keyboard.isVisible);
  useToolAnnouncement(value === NO_VALUE ? message : `${label}: ${value}`);
  return (
    <GradientCard testID="result-card" style={[styles.card, isShort && styles.shortCard]}>
      <View>
        <View style={styles.header}>
          <View style={styles.headline}>
            <AppText variant="label" color="onGradientSecondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {label}
            </AppText>
            {!children && (
              <FittedNumber
                testID="result-value"
                text={value}
                maxFontSize={isShort ? 32 : 42}
                color="onGradient"
              />
            )}
          </View>
          <ResultActions decimalValue={decimalValue} copyText={copyText} action={action} />
        </View>
        {children}
        {message ? (
          <AppText variant="control" color="onGradientSecondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {message}
          </AppText>
        ) : null}
      </View>
      {statistics && !isCollapsed && (
        <View style={styles.tiles}>
          {statistics.map((statistic) => (
            <StatisticTile key={statistic.label} {...statistic} isShort={isShort} />
          ))}
        </View>
      )}
    </GradientCard>
  );
}

function ResultActions({
  decimalValue,
  copyText,
  action,
}: Pick<Props, 'decimalValue' | 'copyText' | 'action'>): ReactNode {
  const { numberFormat } = useLocale();
  const copy = useCopyText();
  const sendToCalculator = useSendToCalculator();
  const text = copyText ?? decimalValue?.replace('.', numberFormat.decimalSeparator);
  return (
    <View style={styles.actions}>
      {text ? (
        <IconButton
          icon="copy-outline"
          variant="onGradient"
          accessibilityLabel="Copy result"
          onPress={() => copy(text)}
        />
      ) : null}
      {action ??
        (decimalValue ? (
          <IconButton
            icon="calculator-outline"
            variant="onGradient"
            accessibilityLabel="Send to calculator"
            onPress={() => sendToCalculator(new Decimal(decimalValue).toString())}
          />
        ) : null)}
    </View>
  );
}

function StatisticTile({ label, value, isShort }: Statistic & { isShort: boolean }): ReactNode {
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.tile, isShort && styles.shortTile]}
    >
      <FittedNumber text={value} maxFontSize={isShort ? 16 : 18} color="onGradient" />
      <AppText
        variant="caption"
        color="onGradientSecondary"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.tileLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  shortCard: { gap: SPACE.sm, padding: SPACE.md },
  header: { flexDirection: 'row', gap: SPACE.sm },
  headline: { flex: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  tiles: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1, padding: 10, borderRadius: RADIUS.button, backgroundColor: FIXED_COLORS.gradientOverlay },
  shortTile: { paddingVertical: 6, paddingHorizontal: SPACE.sm },
  tileLabel: { fontSize: 12, lineHeight: 16 },
});
