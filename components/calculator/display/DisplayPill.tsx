import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/palette';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  isNumeric?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A button in the display's top row. It looks 32 points tall inside a 44-point target. */
export function DisplayPill({ label, isNumeric, leading, trailing, style, ...props }: Props): ReactNode {
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={styles.pill}>
        {leading}
        <AppText
          variant="control"
          color="onGradient"
          isNumeric={isNumeric}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: FIXED_COLORS.gradientBorder,
    backgroundColor: FIXED_COLORS.gradientOverlay,
  },
  label: { flexShrink: 1 },
});
