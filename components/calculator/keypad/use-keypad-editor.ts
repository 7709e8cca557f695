import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { announceMessage } from '@/components/ui/announce-message';
import { DEFAULT_KEYPAD_LAYOUT, type KeyId, type OptionalKeyId } from '@/constants/keys';
import { useSetting, useUpdateSettings } from '@/context/settings';
import { replaceOptionalKey, swapKeys } from '@/lib/settings/keypad-layout';
import { describeKey } from './key-descriptions';

export const EDIT_MODE = 'edit-keypad';

export type KeypadEditor = {
  isEditing: boolean;
  /** The saved layout, or the unsaved one while editing. */
  layout: KeyId[];
  selectedKeyId: KeyId | null;
  start(): void;
  /** Selects a key, or swaps it with the selected one. */
  selectKey(keyId: KeyId): void;
  swap(first: KeyId, second: KeyId): void;
  setOptionalKey(keyId: OptionalKeyId): void;
  reset(): void;
  save(): void;
  discard(): void;
};

/** Edit mode is the route parameter `mode`, so that Settings can open it too. */
export function useKeypadEditor(): KeypadEditor {
  const isEditing = useLocalSearchParams<{ mode?: string }>().mode === EDIT_MODE;
  const savedLayout = useSetting('keypadLayout');
  const updateSettings = useUpdateSettings();
  const [draftLayout, setDraftLayout] = useState<KeyId[] | null>(null);
  const [selectedKeyId, setSelectedKeyId] = useState<KeyId | null>(null);
  const layout = (isEditing && draftLayout) || savedLayout;

  function changeLayout(nextLayout: KeyId[] | null): void {
    setDraftLayout(nextLayout);
    setSelectedKeyId(null);
  }

  function swap(first: KeyId, second: KeyId): void {
    changeLayout(swapKeys(layout, first, second));
    const [firstName, secondName] = [first, second].map((keyId) => describeKey(keyId).accessibilityLabel);
    announceMessage(`Swapped ${firstName} and ${secondName}`);
  }

  function exitEditMode(): void {
    changeLayout(null);
    router.setParams({ mode: undefined });
  }

  return {
    isEditing,
    layout,
    selectedKeyId,
    start: () => router.setParams({ mode: EDIT_MODE }),
    selectKey(keyId) {
      if (selectedKeyId === null) setSelectedKeyId(keyId);
      else if (selectedKeyId === keyId) setSelectedKeyId(null);
      else swap(selectedKeyId, keyId);
    },
    swap,
    setOptionalKey: (keyId) => changeLayout(replaceOptionalKey(layout, keyId)),
    reset: () => changeLayout(DEFAULT_KEYPAD_LAYOUT),
    save() {
      updateSettings({ keypadLayout: layout });
      exitEditMode();
    },
    discard: exitEditMode,
  };
}
