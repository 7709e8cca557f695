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
import { useSlots } from './use-slots';

// Chips touch, so that six fit a narrow screen; the visible gap is inside each target.
const CHIP_INSET = 3;
const MIN_WIDTH_WITH_VALUE = 96;
const BADGE_SIZE = 24;
const VALUE_FONT_SIZE = { min: 12, max: 14 };
/** The width of a chip that is not available to its value. */
const CHIP_CHROME_WIDTH = BADGE_SIZE + 2 * CHIP_INSET + 20;

export function SlotChips({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  const { values, activeIndex } = useSlots();
  const rowWidth = width + 2 * CHIP_INSET;
  const showsAllValues = rowWidth / values.length >= MIN_WIDTH_WITH_VALUE;
  const expandedWidth = showsAllValues
    ? rowWidth / values.length
    : rowWidth - (values.length - 1) * MIN_TARGET_SIZE;
  return (
    <View role="radiogroup" accessibilityLabel="Memory slots" style={styles.row}>
      {values.map((value, index) => (
        <SlotChip
          key={index}
          index={index}
          value={value}
          isActive={index === activeIndex}
          expandedWidth={showsAllValues || index === activeIndex ? expandedWidth : null}
        />
      ))}
    </View>
  );
}

type SlotChipProps = {
  index: number;
  value: string;
  isActive: boolean;
  /** null shows only the slot's number, with a dot when the value is non-zero. */
  expandedWidth: number | null;
};

function SlotChip({ index, value, isActive, expandedWidth }: SlotChipProps): ReactNode {
  const styles = useStyles();
  const { calculator } = useStores();
  const { numberFormat } = useLocale();
  const isExpanded = expandedWidth !== null;
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      accessibilityLabel={`Slot ${index + 1}: ${formatNumber(value, numberFormat)}`}
      onPress={() => calculator.selectSlot(index)}
      style={[styles.target, { width: expandedWidth ?? MIN_TARGET_SIZE }]}
    >
      <View style={[styles.chip, isExpanded && styles.expandedChip, isActive && styles.activeChip]}>
        <View style={[styles.badge, isExpanded && styles.filledBadge, isActive && styles.activeBadge]}>
          <AppText variant="control" color={isActive ? 'onAccent' : 'secondaryText'} allowFontScaling={false}>
            {index + 1}
          </AppText>
        </View>
        {isExpanded && (
          <SlotValue value={value} isActive={isActive} width={expandedWidth - CHIP_CHROME_WIDTH} />
        )}
        {!isExpanded && value !== '0' && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

function SlotValue({
  value,
  isActive,
  width,
}: {
  value: string;
  isActive: boolean;
  width: number;
}): ReactNode {
  const text = abbreviateNumber(value, useLocale().numberFormat, width / VALUE_FONT_SIZE.min);
  const inactiveColor = value === '0' ? 'secondaryText' : 'text';
  return (
    <AppText
      variant="control"
      color={isActive ? 'accent' : inactiveColor}
      isNumeric
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: getFittedFontSize(text, width, VALUE_FONT_SIZE.max) }}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', marginHorizontal: -CHIP_INSET },
  target: { justifyContent: 'center', paddingHorizontal: CHIP_INSET },
  chip: {
    height: MIN_TARGET_SIZE - 2 * CHIP_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  expandedChip: { justifyContent: 'space-between', paddingLeft: 6, paddingRight: 10 },
  activeChip: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  filledBadge: { backgroundColor: palette.neutralTint },
  activeBadge: { backgroundColor: palette.accent },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: palette.accent,
  },
}));
