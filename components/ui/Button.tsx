import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook, usePalette } from '@/context/palette';
import { AppText, getTextColor, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  destructive: 'danger',
} satisfies Record<string, TextColor>;

type Props = Omit<TouchableProps, 'accessibilityLabel' | 'children'> & {
  /** The visible text, which is also the accessibility label unless `accessibilityLabel` is given. */
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={getTextColor(palette, color)} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'control' : 'strong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: 44, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  plain: {},
  destructive: { backgroundColor: palette.dangerTint },
}));
