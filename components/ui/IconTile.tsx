import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/context/palette';
import { Icon, type IconName } from './Icon';

type Props = { name: IconName; size?: number; isDestructive?: boolean };

export function IconTile({ name, size = 40, isDestructive = false }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tile,
        isDestructive && styles.destructive,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={name} size={size / 2} color={isDestructive ? 'danger' : 'accent'} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.accentTint },
  destructive: { backgroundColor: palette.dangerTint },
}));
