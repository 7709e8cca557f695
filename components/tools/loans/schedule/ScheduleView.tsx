import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TOOL_CATALOG } from '@/constants/tool-catalog';
import { useShareFile } from '@/context/files';
import { useLocale } from '@/context/locale';
import { createFileName } from '@/lib/export/csv';
import { createScheduleCsv, type ScheduleTable } from '@/lib/tools/finance/schedule-table';
import { useToolId } from '../../shared/carousel-context';
import { ResultCard, type Statistic } from '../../shared/ResultCard';
import { SegmentedField } from '../../shared/SegmentedField';
import { useFormatters } from '../../shared/use-formatters';
import { useToday } from '../use-today';
import { ScheduleList } from './ScheduleList';

type Schedule = {
  total: { label: string; amount: string };
  statistics?: Statistic[];
  tables: ScheduleTable[];
};

/** `schedule` is null when the tool's inputs give none. */
export function ScheduleView({ title, schedule }: { title: string; schedule: Schedule | null }): ReactNode {
  const toolId = useToolId();
  const today = useToday();
  const shareFile = useShareFile();
  const { numberFormat } = useLocale();
  const { formatMoney } = useFormatters();
  const [tableIndex, setTableIndex] = useState(0);
  const toolTitle = TOOL_CATALOG[toolId].title;

  if (!schedule) {
    return (
      <>
        <ScreenHeader title={title} subtitle={toolTitle} />
        <ScrollContent>
          <MessageState
            icon="calendar-outline"
            title="No schedule yet"
            hint="It appears here once your numbers give a result."
          >
            <Button
              label="Edit the numbers"
              onPress={() => router.dismissTo({ pathname: '/tools', params: { tool: toolId } })}
            />
          </MessageState>
        </ScrollContent>
      </>
    );
  }

  const { total, statistics, tables } = schedule;
  const table = tables[tableIndex];
  const exportTable = (): Promise<void> =>
    shareFile({
      name: createFileName(`${toolTitle} ${table.name.toLowerCase()} schedule`, 'csv'),
      type: 'csv',
      text: createScheduleCsv(table, today, numberFormat),
    });

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={toolTitle}
        action={<IconButton icon="share-outline" accessibilityLabel="Export as CSV" onPress={exportTable} />}
      />
      <ScheduleList table={table}>
        <ResultCard
          label={total.label}
          value={formatMoney(total.amount)}
          decimalValue={total.amount}
          statistics={statistics}
        />
        {tables.length > 1 && (
          <SegmentedField
            label="Rows"
            isLabelHidden
            field={{ value: tableIndex, onChange: setTableIndex }}
            options={tables.map(({ name }, index) => ({ value: index, label: name }))}
          />
        )}
      </ScheduleList>
    </>
  );
}
