import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';

type Props = ViewProps & {
  /** Removes the padding and gap, for a stack of ListRow. */
  isList?: boolean;
};

export function Card({ isList, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...props} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  list: { paddingVertical: SPACE.xs },
}));
