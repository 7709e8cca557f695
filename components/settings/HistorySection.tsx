import type { ReactNode } from 'react';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { PreviewChoice } from './PreviewChoice';

const EXAMPLE_ENTRY = { expression: '42×18.75', result: '787.5', comment: 'Floor tiles', pinned: false };

export function HistorySection(): ReactNode {
  return (
    <Section title="History">
      <Card isList>
        <PreviewChoice
          name="historyDensity"
          title="Card spacing"
          options={[
            { value: 'comfortable', label: 'Comfortable' },
            { value: 'compact', label: 'Compact' },
          ]}
        >
          <HistoryCard entry={EXAMPLE_ENTRY} timeLabel="Today" />
        </PreviewChoice>
      </Card>
    </Section>
  );
}
