import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useReloadStores } from '@/context/stores';

/** Reads all data from storage again. It stays busy until the reload remounts it. */
export function ReloadButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const reloadStores = useReloadStores();
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    setIsBusy(true);
    void reloadStores();
  }

  return <Button label="Try again" isBusy={isBusy} onPress={handlePress} style={style} />;
}
