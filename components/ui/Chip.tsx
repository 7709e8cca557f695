import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'accessibilityLabel' | 'children' | 'role'> & {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
};

export function Chip({ label, role = 'button', isSelected = false, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <AppText variant="control" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  label: { textAlign: 'center' },
}));
