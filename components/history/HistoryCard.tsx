import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { createStyleHook } from '@/context/palette';
import { useSetting } from '@/context/settings';
import { formatExpression } from '@/lib/expression/format-expression';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { formatNumber } from '@/lib/number-format/format-number';
import { getFittedFontSize } from '@/lib/text-metrics';
import { SearchableText } from './SearchableText';

const RESULT_FONT_SIZES = { comfortable: 22, compact: 17 };
const MAX_SHORT_EXPRESSION_LENGTH = 40;

// The part of the window's width that is not available to the result.
const RESULT_MARGIN = 2 * GUTTER + SPACE.lg + MIN_TARGET_SIZE;

type Props = {
  entry: Pick<HistoryEntry, 'expression' | 'result' | 'comment' | 'pinned' | 'templateName'>;
  /** The entry's time or day, as text. */
  timeLabel: string;
  /** Without `actions` the card is a static preview. */
  actions?: { onInsert: () => void; onOpenMenu: () => void };
};

/** One calculation, in the density and number format of the settings. */
export function HistoryCard({ entry, timeLabel, actions }: Props): ReactNode {
  const styles = useStyles();
  const { numberFormat } = useLocale();
  const density = useSetting('historyDensity');
  const isCompact = density === 'compact';
  const expression = formatExpression(entry.expression, numberFormat);
  const result = formatNumber(entry.result, numberFormat, useSetting('decimalPlaces'));

  const { width } = useWindowDimensions();
  const maxResultSize = getFittedFontSize(result, width - RESULT_MARGIN, Infinity);
  const resultSize = Math.min(RESULT_FONT_SIZES[density], maxResultSize);

  const content = (
    <>
      <View style={[styles.line, styles.expressionLine]}>
        <AppText
          variant={isCompact || expression.length > MAX_SHORT_EXPRESSION_LENGTH ? 'caption' : 'body'}
          color="secondaryText"
          style={styles.wrappingText}
        >
          <SearchableText text={expression} isNumeric />
        </AppText>
        <View style={styles.time}>
          {entry.pinned && <Icon name="pin" size={14} color="accent" />}
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {timeLabel}
          </AppText>
        </View>
      </View>
      <AppText
        variant={isCompact ? 'heading' : 'title'}
        maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, maxResultSize / resultSize)}
        style={{ fontSize: resultSize }}
      >
        <SearchableText text={result} isNumeric />
      </AppText>
      {entry.templateName ? <AnnotationLine icon="documents-outline" text={entry.templateName} /> : null}
      {entry.comment ? <AnnotationLine icon="chatbubble-outline" text={entry.comment} /> : null}
    </>
  );

  if (!actions) {
    return (
      <View style={styles.card}>
        <View style={[styles.content, styles[density], styles.preview]}>{content}</View>
      </View>
    );
  }

  const calculation = `${expression} = ${result}`;
  const details = [calculation, entry.templateName, entry.comment, entry.pinned && 'pinned', timeLabel];
  return (
    <View testID="history-card" style={styles.card}>
      <Touchable
        accessibilityLabel={details.filter(Boolean).join(', ')}
        accessibilityHint="Inserts the result in the calculator"
        onPress={actions.onInsert}
        onLongPress={actions.onOpenMenu}
        style={[styles.content, styles[density]]}
      >
        {content}
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        color="secondaryText"
        accessibilityLabel={`Options for ${calculation}`}
        onPress={actions.onOpenMenu}
      />
    </View>
  );
}

function AnnotationLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.noteIcon}>
        <Icon name={icon} size={14} color="secondaryText" />
      </View>
      <AppText variant="caption" style={styles.wrappingText}>
        <SearchableText text={text} />
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  content: { flex: 1, paddingLeft: 14 },
  preview: { paddingRight: 14 },
  comfortable: { gap: 2, paddingVertical: SPACE.md },
  compact: { paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  expressionLine: { alignItems: 'baseline' },
  wrappingText: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  noteIcon: { paddingTop: 2 },
}));
