import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useToolId } from '../shared/carousel-context';

/** Opens the schedule of the enclosing tool page. */
export function ScheduleLink({ title }: { title: string }): ReactNode {
  const tool = useToolId();
  return (
    <Card isList>
      <ListRow
        icon="calendar-outline"
        title={title}
        subtitle="View it or export it as CSV"
        onPress={() => router.navigate({ pathname: '/tools/schedule', params: { tool } })}
      />
    </Card>
  );
}
