import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/context/palette';

export function RowSpinner(): ReactNode {
  return <ActivityIndicator color={usePalette().accent} aria-hidden />;
}
