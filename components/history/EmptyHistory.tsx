import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { usePalette } from '@/context/palette';
import { useActiveSession } from '@/context/sessions';

type Props = { onClearFilter: () => void; onClose: () => void };

/** Says why the list has no rows: the history is loading, is empty or has no match. */
export function EmptyHistory({ onClearFilter, onClose }: Props): ReactNode {
  const palette = usePalette();
  const isLoaded = useActiveSession((state) => state.isJournalLoaded);
  const hasEntries = useActiveSession((state) => state.history.length > 0);

  if (!isLoaded) return <ActivityIndicator aria-label="Loading history" color={palette.accent} />;
  if (hasEntries) {
    return (
      <MessageState icon="search-outline" title="No matches" hint="Try another number, word or operator.">
        <Button label="Show all history" variant="secondary" onPress={onClearFilter} />
      </MessageState>
    );
  }
  return (
    <MessageState
      icon="time-outline"
      title="No calculations yet."
      hint="Each time you press =, the calculation is saved here to search, pin and reuse."
    >
      <Button label="Start calculating" onPress={onClose} />
    </MessageState>
  );
}
