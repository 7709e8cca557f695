import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useRecord } from '@/context/stores';
import { defineToolRecord } from '@/lib/tools/tool-record';
import { ToolIdContext } from '../../shared/carousel-context';
import { ToolPalette } from '../../shared/ToolPalette';
import { isScheduleToolId, SCHEDULE_SOURCES, type ScheduleToolId } from './schedule-sources';

/** Shows the schedule of the tool in the `tool` parameter. */
export function ScheduleScreen(): ReactNode {
  const { tool } = useLocalSearchParams();
  return isScheduleToolId(tool) ? <ToolSchedule toolId={tool} /> : <Redirect href="/tools" />;
}

function ToolSchedule({ toolId }: { toolId: ScheduleToolId }): ReactNode {
  const { isLoaded } = useRecord(defineToolRecord(toolId));
  const Source = SCHEDULE_SOURCES[toolId];
  return (
    <ToolIdContext value={toolId}>
      <ToolPalette toolId={toolId}>
        <ScreenFrame testID="schedule-screen">{isLoaded && <Source />}</ScreenFrame>
      </ToolPalette>
    </ToolIdContext>
  );
}
