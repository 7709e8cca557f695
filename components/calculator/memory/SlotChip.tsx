import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { createStyleHook } from '@/context/palette';
import { useStores } from '@/context/stores';
import { abbreviateNumber } from '@/lib/number-format/abbreviate-number';
import { formatNumber } from '@/lib/number-format/format-number';
import { getFittedFontSize } from '@/lib/text-metrics';

/** Targets touch, so that six fit a narrow screen; the visible gap is inside each target. */
export const CHIP_INSET = 3;
/** The narrowest chip that shows its value beside its number. A narrower one shows it underneath. */
export const MIN_INLINE_WIDTH = 96;

const BADGE_SIZE = 24;
const VALUE_FONT_SIZE = { min: 12, max: 14 };
// The widths that are not available to the value.
const INLINE_RESERVED_WIDTH = BADGE_SIZE + 2 * CHIP_INSET + 22;
const STACKED_RESERVED_WIDTH = 2 * CHIP_INSET + 16;

type Props = { index: number; value: string; isActive: boolean; width: number };

export function SlotChip(props: Props): ReactNode {
  const { index, value, isActive, width } = props;
  const styles = useStyles();
  const { calculator } = useStores();
  const { numberFormat } = useLocale();
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      accessibilityLabel={`Slot ${index + 1}: ${formatNumber(value, numberFormat)}`}
      onPress={() => calculator.selectSlot(index)}
      style={[styles.target, { width }]}
    >
      <View
        style={[styles.chip, width >= MIN_INLINE_WIDTH && styles.inlineChip, isActive && styles.activeChip]}
      >
        <ChipContent {...props} />
      </View>
    </Touchable>
  );
}

function ChipContent({ index, value, isActive, width }: Props): ReactNode {
  const styles = useStyles();
  if (width >= MIN_INLINE_WIDTH) {
    return (
      <>
        <View style={[styles.badge, isActive && styles.activeBadge]}>
          <AppText variant="control" color={isActive ? 'onAccent' : 'secondaryText'} allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
        <SlotValue value={value} isActive={isActive} width={width - INLINE_RESERVED_WIDTH} />
      </>
    );
  }
  if (isActive) {
    return (
      <>
        <AppText variant="control" color="accent" allowFontScaling={false} style={styles.stackedNumber}>
          Slot {index + 1}
        </AppText>
        <SlotValue value={value} isActive width={width - STACKED_RESERVED_WIDTH} />
      </>
    );
  }
  return (
    <>
      <AppText variant="control" color="secondaryText" allowFontScaling={false}>
        {index + 1}
      </AppText>
      {value !== '0' && <View style={styles.dot} />}
    </>
  );
}

function SlotValue({ value, isActive, width }: Omit<Props, 'index'>): ReactNode {
  const text = abbreviateNumber(value, useLocale().numberFormat, width / VALUE_FONT_SIZE.min);
  const inactiveColor = value === '0' ? 'secondaryText' : 'text';
  return (
    <AppText
      variant="control"
      color={isActive ? 'accent' : inactiveColor}
      isNumeric
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: getFittedFontSize(text, width, VALUE_FONT_SIZE.max), lineHeight: 17 }}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { justifyContent: 'center', paddingHorizontal: CHIP_INSET },
  chip: {
    height: MIN_TARGET_SIZE - 2 * CHIP_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  inlineChip: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: 6, paddingRight: 10 },
  activeChip: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.neutralTint,
  },
  activeBadge: { backgroundColor: palette.accent },
  stackedNumber: { fontSize: 10, lineHeight: 12 },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: palette.accent,
  },
}));
