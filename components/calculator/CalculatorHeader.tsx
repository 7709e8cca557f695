import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useIsPremium, useRunWithPremium } from '@/context/premium';
import { useActiveSession, useActiveSessionStore } from '@/context/sessions';

// The content width of a 380-point screen.
const MIN_WIDTH_FOR_LABEL = 348;

type Props = { width: number; onOpenHistory: () => void };

export function CalculatorHeader({ width, onOpenHistory }: Props): ReactNode {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const runWithPremium = useRunWithPremium();
  const sessionStore = useActiveSessionStore();
  const canUndo = useActiveSession((state) => state.undoSteps.length > 0);
  const canRedo = useActiveSession((state) => state.redoSteps.length > 0);
  const hasLabel = width >= MIN_WIDTH_FOR_LABEL;
  return (
    <View style={[styles.header, { gap: hasLabel ? 6 : SPACE.xs }]}>
      <Touchable
        accessibilityLabel="Tools"
        onPress={() => router.navigate('/tools')}
        style={[styles.toolsButton, hasLabel && styles.labelledButton]}
      >
        <Icon name="apps" size={18} color="accent" />
        {hasLabel && (
          <AppText variant="strong" allowFontScaling={false}>
            Tools
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="arrow-undo-outline"
        accessibilityLabel="Undo"
        isLocked={!isPremium}
        disabled={isPremium && !canUndo}
        onPress={() => runWithPremium('undo', sessionStore.undo)}
      />
      <IconButton
        icon="arrow-redo-outline"
        accessibilityLabel="Redo"
        isLocked={!isPremium}
        disabled={isPremium && !canRedo}
        onPress={() => runWithPremium('undo', sessionStore.redo)}
      />
      <IconButton
        icon="documents-outline"
        accessibilityLabel="Templates"
        isLocked={!isPremium}
        onPress={() => runWithPremium('templates', () => router.navigate('/templates'))}
      />
      <IconButton icon="time-outline" accessibilityLabel="History" onPress={onOpenHistory} />
      <IconButton
        icon="settings-outline"
        accessibilityLabel="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { height: MIN_TARGET_SIZE, flexDirection: 'row' },
  toolsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginRight: 'auto',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  labelledButton: { paddingHorizontal: SPACE.md },
}));
