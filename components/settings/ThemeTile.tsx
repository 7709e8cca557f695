import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/palette';
import type { Theme } from '@/constants/themes';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook, PaletteContext } from '@/context/palette';

const KEY_COLOR_ROWS = [
  ['dangerTint', 'neutralTint', 'accentTint'],
  ['card', 'card', 'accentTint'],
  ['card', 'card', 'accent'],
] as const;

function CalculatorThumbnail({ theme: { palette } }: { theme: Theme }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.background }]}>
      <PaletteContext value={palette}>
        <GradientCard style={styles.display}>
          <View style={styles.displayValue} />
        </GradientCard>
      </PaletteContext>
      {KEY_COLOR_ROWS.map((roles, rowIndex) => (
        <View key={rowIndex} style={styles.keyRow}>
          {roles.map((role, columnIndex) => (
            <View key={columnIndex} style={[styles.key, { backgroundColor: palette[role] }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

type Props = { theme: Theme; isSelected: boolean; isLocked: boolean; onPress: () => void };

export function ThemeTile({ theme, isSelected, isLocked, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${theme.name}, ${theme.palette.scheme} theme${isLocked ? ', premium' : ''}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <CalculatorThumbnail theme={theme} />
      </View>
      {isSelected && (
        <View style={[styles.badge, styles.selectedBadge]}>
          <Icon name="checkmark" size={13} color="onAccent" />
        </View>
      )}
      {isLocked && (
        <View style={styles.badge}>
          <Icon name="lock-closed" size={10} color="accent" />
        </View>
      )}
      <AppText
        variant="control"
        color={isSelected ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.name}
      >
        {theme.name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: { flex: 1, gap: 2 },
  frame: { padding: 2, borderRadius: 15, borderWidth: 2, borderColor: 'transparent' },
  selectedFrame: { borderColor: palette.accent },
  thumbnail: {
    aspectRatio: 0.66,
    gap: 3,
    padding: SPACE.xs,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: palette.border,
  },
  display: { flex: 2.6, alignItems: 'flex-end', justifyContent: 'flex-end', borderRadius: 7 },
  displayValue: {
    width: '42%',
    height: SPACE.xs,
    margin: 5,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.onGradient,
  },
  keyRow: { flex: 1, flexDirection: 'row', gap: 3 },
  key: { flex: 1, borderRadius: 4 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -1,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.accentTint,
  },
  selectedBadge: { backgroundColor: palette.accent },
  name: { fontSize: 12, textAlign: 'center' },
}));
