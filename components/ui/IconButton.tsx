import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { RADIUS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  variant?: 'outlined' | 'plain' | 'onGradient';
  color?: TextColor;
  /** Marks a premium action that leads to the Upgrade screen. */
  isLocked?: boolean;
};

export function IconButton({
  icon,
  variant = 'outlined',
  color,
  isLocked,
  accessibilityLabel,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={isLocked ? `${accessibilityLabel}, premium` : accessibilityLabel}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} color={color ?? (variant === 'onGradient' ? 'onGradient' : 'text')} />
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon name="lock-closed" size={9} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  plain: {},
  onGradient: { backgroundColor: FIXED_COLORS.gradientOverlay },
  lockBadge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.accentTint,
  },
}));
