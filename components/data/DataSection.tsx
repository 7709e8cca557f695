import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useStorageStatus } from '@/context/stores';
import { BackupRow } from './BackupRow';
import { EraseRow } from './EraseRow';
import { RestoreRow } from './RestoreRow';
import { getStorageProblem, STORAGE_PROBLEMS, type StorageProblem } from './storage-problems';
import { StorageProblemDialog } from './StorageProblemDialog';

export function DataSection(): ReactNode {
  const problem = getStorageProblem(useStorageStatus());
  return (
    <Section title="Data">
      <Card isList>
        {problem && <ProblemRow key={problem} problem={problem} />}
        <BackupRow />
        <RestoreRow />
        <EraseRow />
      </Card>
    </Section>
  );
}

/** Keeps the details reachable after the banner is minimized. */
function ProblemRow({ problem }: { problem: StorageProblem }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, hint } = STORAGE_PROBLEMS[problem];
  return (
    <>
      <ListRow
        icon="warning-outline"
        title={title}
        subtitle={hint}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <StorageProblemDialog problem={problem} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
