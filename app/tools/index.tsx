import { Stack } from 'expo-router/stack';
import type { ReactNode } from 'react';
import { ToolsScreen } from '@/components/tools/carousel/ToolsScreen';

// The iOS back swipe covers the whole screen, so it would compete with paging.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function ToolsRoute(): ReactNode {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ToolsScreen />
    </>
  );
}
