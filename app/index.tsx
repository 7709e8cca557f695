import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CalculatorRoute(): ReactNode {
  return <Screen title="Sumdeck">{null}</Screen>;
}
