import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { OPTIONAL_KEY_IDS } from '@/constants/keys';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { isOptionalKey } from '@/lib/settings/keypad-layout';
import { describeKey } from './key-descriptions';
import type { KeypadEditor } from './use-keypad-editor';

const OPTIONAL_KEY_OPTIONS = OPTIONAL_KEY_IDS.map((keyId) => ({ value: keyId, ...describeKey(keyId) }));

/** Replaces the memory bar in edit mode. */
export function KeypadEditorBar({ editor }: { editor: KeypadEditor }): ReactNode {
  useBackHandler(editor.discard, useIsFocused());
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          Extra key
        </AppText>
        <View style={styles.fill}>
          <ChipGroup
            accessibilityLabel="Extra key"
            options={OPTIONAL_KEY_OPTIONS}
            value={editor.layout.find(isOptionalKey)}
            onChange={editor.setOptionalKey}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Button label="Reset" variant="secondary" isCompact onPress={editor.reset} style={styles.button} />
        <Button label="Done" isCompact onPress={editor.save} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  button: { flex: 1, paddingVertical: 0 },
});
