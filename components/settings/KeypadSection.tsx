import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyFace } from '@/components/calculator/keypad/KeyFace';
import { EDIT_MODE } from '@/components/calculator/keypad/use-keypad-editor';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { KeyId } from '@/constants/keys';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { PreviewChoice } from './PreviewChoice';

const PREVIEW_KEY_IDS: KeyId[] = ['clear', '7', 'multiply', 'equals'];
const KEY_SIZE = 56;

export function KeypadSection(): ReactNode {
  const styles = useStyles();
  return (
    <Section title="Keypad">
      <Card isList>
        <PreviewChoice
          name="buttonShape"
          title="Button shape"
          options={[
            { value: 'round', label: 'Round' },
            { value: 'square', label: 'Square' },
          ]}
        >
          <View style={styles.keys}>
            {PREVIEW_KEY_IDS.map((keyId) => (
              <KeyFace key={keyId} keyId={keyId} width={KEY_SIZE} height={KEY_SIZE} style={styles.key} />
            ))}
          </View>
        </PreviewChoice>
        <ListRow
          icon="move-outline"
          title="Edit keypad"
          subtitle="Put the keys where you want them"
          onPress={() => router.dismissTo({ pathname: '/', params: { mode: EDIT_MODE } })}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  keys: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.background,
  },
  key: { flex: 1, maxWidth: 80 },
}));
