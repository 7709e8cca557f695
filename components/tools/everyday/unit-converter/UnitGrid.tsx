import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { Unit } from '@/lib/tools/units/unit';
import { useReadableFormat } from '../use-readable-format';

const DIGIT_COUNT = 7;
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

type Props = {
  units: Unit[];
  /** Absent while the input is invalid. */
  valuesByUnit?: Record<string, string>;
  selectedUnitId: string;
  onSelect: (unitId: string) => void;
};

/** The value in every unit of a category. It renders after the input that changed it. */
export function UnitGrid(props: Props): ReactNode {
  const deferredProps = useDeferredValue(props);
  return <UnitTiles {...deferredProps} />;
}

function UnitTiles({ units, valuesByUnit, selectedUnitId, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const formatValue = useReadableFormat(DIGIT_COUNT);
  const { fontScale } = useWindowDimensions();
  return (
    <Section title="All units">
      <View role="radiogroup" accessibilityLabel="Unit to convert to" style={styles.grid}>
        {units.map((unit) => {
          const text = formatValue(valuesByUnit?.[unit.id]);
          const isSelected = unit.id === selectedUnitId;
          return (
            <View
              key={unit.id}
              style={[styles.cell, fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.wideCell]}
            >
              <Touchable
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={`${unit.name}: ${text}`}
                onPress={() => onSelect(unit.id)}
                style={[styles.tile, isSelected && styles.selectedTile]}
              >
                <AppText variant="control" color="accent">
                  {unit.symbol}
                </AppText>
                <FittedNumber text={text} maxFontSize={18 * Math.min(fontScale, MAX_FONT_SCALE)} />
                <AppText variant="caption" color="secondaryText">
                  {unit.name}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '50%', padding: SPACE.xs },
  wideCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedTile: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
