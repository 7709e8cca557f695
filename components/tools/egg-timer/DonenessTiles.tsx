import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { DONENESS_LEVELS, formatClock, formatSpokenDuration, type Doneness } from '@/lib/timer/timer';
import { calculateBoilingSeconds, type EggInput } from '@/lib/tools/egg-timer';
import { DONENESS_TEXTS } from './doneness-text';
import { Egg, getYolkFirmness } from './Egg';

type Props = { egg: EggInput; onChange: (doneness: Doneness) => void };

export function DonenessTiles({ egg, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel="Doneness" style={styles.row}>
      {DONENESS_LEVELS.map((doneness) => {
        const { name, description } = DONENESS_TEXTS[doneness];
        const seconds = calculateBoilingSeconds({ ...egg, doneness });
        const isSelected = doneness === egg.doneness;
        return (
          <Touchable
            key={doneness}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${name}, ${formatSpokenDuration(seconds)}`}
            accessibilityHint={description}
            onPress={() => onChange(doneness)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Egg height={42} firmness={getYolkFirmness(doneness)} />
            <AppText
              variant="control"
              color={isSelected ? 'accent' : 'text'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              isNumeric
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {formatClock(seconds)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selectedTile: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  name: { marginTop: SPACE.xs },
}));
