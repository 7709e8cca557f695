import type { ReactNode } from 'react';
import { ScheduleScreen } from '@/components/tools/loans/schedule/ScheduleScreen';

export default function ScheduleRoute(): ReactNode {
  return <ScheduleScreen />;
}
