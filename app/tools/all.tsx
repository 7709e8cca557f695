import type { ReactNode } from 'react';
import { AllToolsScreen } from '@/components/tools/grid/AllToolsScreen';

export default function AllToolsRoute(): ReactNode {
  return <AllToolsScreen />;
}
