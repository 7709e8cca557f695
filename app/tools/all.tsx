import type { ReactNode } from 'react';
import { ToolGridScreen } from '@/components/tools/grid/ToolGridScreen';

export default function AllToolsRoute(): ReactNode {
  return <ToolGridScreen />;
}
