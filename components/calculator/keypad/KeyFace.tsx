import type { ReactNode } from 'react';
import { Text, View, type ViewProps } from 'react-native';
import type { KeyId } from '@/constants/keys';
import { FONT_FAMILY, RADIUS } from '@/constants/tokens';
import { Icon } from '@/components/ui/Icon';
import { useLocale } from '@/context/locale';
import { createStyleHook } from '@/context/palette';
import { useSetting } from '@/context/settings';
import { describeKey } from './key-descriptions';

const MAX_FONT_SIZE = 38;

/** The corner radius that the button shape setting gives a key of `height` points. */
export function useKeyRadius(height: number): number {
  return useSetting('buttonShape') === 'round' ? Math.min(RADIUS.large, height * 0.38) : RADIUS.small;
}

type Props = ViewProps & { keyId: KeyId; width: number; height: number };

/** The appearance of a key. The keypad's gesture handles its touches. */
export function KeyFace({ keyId, width, height, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { decimalSeparator } = useLocale().numberFormat;
  const borderRadius = useKeyRadius(height);
  const { label, role } = describeKey(keyId);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.round(12 + height * 0.25));
  return (
    <View style={[styles.key, styles[role], { width, height, borderRadius }, style]} {...props}>
      {keyId === 'backspace' ? (
        <Icon name="backspace-outline" size={fontSize} />
      ) : (
        <Text
          allowFontScaling={false}
          selectable={false}
          style={[
            styles[`${role}Label`],
            { fontSize: fontSize * LABEL_SCALES[role] },
            keyId === 'parenthesis' && styles.raised,
          ]}
        >
          {keyId === 'decimal' ? decimalSeparator : label}
        </Text>
      )}
    </View>
  );
}

const LABEL_SCALES = { digit: 1, function: 0.88, operator: 1.15, clear: 0.82, equals: 1.15 };

const useStyles = createStyleHook((palette) => ({
  key: { alignItems: 'center', justifyContent: 'center' },
  digit: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  function: { backgroundColor: palette.neutralTint },
  operator: { backgroundColor: palette.accentTint },
  clear: { backgroundColor: palette.dangerTint },
  equals: { backgroundColor: palette.accent },
  // Parentheses descend below the baseline, so they look centered only when raised.
  raised: { marginBottom: 5 },
  digitLabel: { fontFamily: FONT_FAMILY.medium, color: palette.text },
  functionLabel: { fontFamily: FONT_FAMILY.medium, color: palette.text },
  operatorLabel: { fontFamily: FONT_FAMILY.medium, color: palette.accent },
  clearLabel: { fontFamily: FONT_FAMILY.semibold, color: palette.danger },
  equalsLabel: { fontFamily: FONT_FAMILY.semibold, color: palette.onAccent },
}));
