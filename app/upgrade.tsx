import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UpgradeScreen } from '@/components/upgrade/UpgradeScreen';

export default function UpgradeRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <UpgradeScreen feature={feature} />;
}
