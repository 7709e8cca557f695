import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GUTTER, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { formatDay, formatTime } from '@/lib/format-timestamp';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { createHistoryRows, type HistoryRow } from '@/lib/history/history-rows';
import { HistoryCard } from './HistoryCard';

// Only the top of the list is visible when the sheet starts to slide in.
const INITIAL_ROW_COUNT = 4;
const BATCH_ROW_COUNT = 8;
// In viewport heights. A drag ends the search field's focus, so a keystroke renders no row outside the viewport.
const RENDER_WINDOW_SIZES = { scrolling: 3, typing: 1 };

type RowProps = {
  onInsert: (entry: HistoryEntry) => void;
  onOpenMenu: (entry: HistoryEntry) => void;
};

type Props = RowProps & {
  /** Ordered oldest first. */
  entries: HistoryEntry[];
  /** A change scrolls to the top. An edit of `entries` alone keeps the scroll offset. */
  filterKey: string;
  isSearchFocused: boolean;
  emptyState: ReactElement;
};

/** The time of mounting or of the last return to the app, so that "Today" is right the next morning. */
function useForegroundTime(): number {
  const [timestamp, setTimestamp] = useState(Date.now);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setTimestamp(Date.now()));
    return () => subscription.remove();
  }, []);
  return timestamp;
}

export function HistoryList({
  entries,
  filterKey,
  isSearchFocused,
  emptyState,
  onInsert,
  onOpenMenu,
}: Props): ReactNode {
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const now = useForegroundTime();
  const scrolledFilterKeyRef = useRef(filterKey);

  useEffect(() => {
    if (scrolledFilterKeyRef.current === filterKey) return;
    scrolledFilterKeyRef.current = filterKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'entry') {
      return <EntryRow entry={row.entry} now={now} onInsert={onInsert} onOpenMenu={onOpenMenu} />;
    }
    return (
      <SectionLabel style={styles.heading}>
        {row.type === 'day-heading' ? formatDay(row.timestamp, now) : 'Pinned'}
      </SectionLabel>
    );
  }

  return (
    <BottomSheetFlatList
      ref={listRef}
      testID="history-list"
      data={createHistoryRows(entries)}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={isSearchFocused ? RENDER_WINDOW_SIZES.typing : RENDER_WINDOW_SIZES.scrolling}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      ListEmptyComponent={emptyState}
      ListFooterComponent={BottomInset}
      contentContainerStyle={styles.content}
    />
  );
}

type EntryRowProps = RowProps & { entry: HistoryEntry; now: number };

function EntryRow({ entry, now, onInsert, onOpenMenu }: EntryRowProps): ReactNode {
  const { uses24HourClock } = useLocale().device;
  return (
    <View style={styles.entry}>
      <HistoryCard
        entry={entry}
        // A pinned entry has no day heading.
        timeLabel={
          entry.pinned ? formatDay(entry.createdAt, now) : formatTime(entry.createdAt, uses24HourClock)
        }
        actions={{ onInsert: () => onInsert(entry), onOpenMenu: () => onOpenMenu(entry) }}
      />
    </View>
  );
}

/** Lets the last row scroll clear of the keyboard and the home indicator. */
function BottomInset(): ReactNode {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(keyboardHeight, bottom) + SPACE.sm }} />;
}

// Rows are spaced by their own padding, because the list does not measure a container's gap.
const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  heading: { paddingVertical: SPACE.sm },
  entry: { paddingBottom: SPACE.sm },
});
