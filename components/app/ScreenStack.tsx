import { Stack } from 'expo-router/stack';
import type { ReactNode } from 'react';
import { useEntitlementSync } from '@/components/upgrade/use-entitlement-sync';
import { usePalette } from '@/context/palette';
import { useIsAnimationEnabled } from '@/context/settings';

export function ScreenStack(): ReactNode {
  const palette = usePalette();
  const isAnimationEnabled = useIsAnimationEnabled();
  useEntitlementSync();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isAnimationEnabled ? 'default' : 'none',
        contentStyle: { backgroundColor: palette.background },
      }}
    />
  );
}
