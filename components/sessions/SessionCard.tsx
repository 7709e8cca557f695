import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { createStyleHook } from '@/context/palette';
import { useSetting } from '@/context/settings';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import type { SessionStore } from '@/stores/sessions/session-store';

type Props = {
  store: SessionStore;
  isActive: boolean;
  isLocked: boolean;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
};

export function SessionCard({ store, isActive, isLocked, onOpen, onRename, onDelete }: Props): ReactNode {
  const styles = useStyles();
  const { name, calculator } = useStore(store, (state) => state.session);
  const value = formatDisplayValue(calculator, useLocale().numberFormat, useSetting('decimalPlaces'));
  const status = isActive ? ', current session' : '';
  return (
    <Card isList style={[styles.card, isActive && styles.activeCard]}>
      <Touchable
        accessibilityLabel={`${name}, ${value}${isLocked ? ', premium' : status}`}
        onPress={onOpen}
        style={styles.summary}
      >
        <View style={styles.nameRow}>
          {isActive && <Icon name="checkmark-circle" size={16} color="accent" />}
          {isLocked && <Icon name="lock-closed" size={14} color="accent" />}
          <AppText variant="control" color={isActive ? 'accent' : 'secondaryText'} style={styles.name}>
            {name}
          </AppText>
        </View>
        <FittedNumber text={value} maxFontSize={26} />
      </Touchable>
      <IconButton
        icon="create-outline"
        variant="plain"
        accessibilityLabel={`Rename ${name}`}
        onPress={onRename}
      />
      <IconButton
        icon="trash-outline"
        variant="plain"
        accessibilityLabel={`Delete ${name}`}
        onPress={onDelete}
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  activeCard: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  summary: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
}));
