import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { MAX_COMMENT_LENGTH } from '@/constants/limits';
import { GUTTER, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useActiveSession } from '@/context/sessions';
import { usePlayHaptic, useSetting } from '@/context/settings';
import { useStores } from '@/context/stores';
import type { HistoryEntry, HistoryOperator } from '@/lib/history/history-entry';
import { indexHistory, searchHistory } from '@/lib/history/search-history';
import { parseSearchQuery } from '@/lib/history/search-query';
import { EmptyHistory } from './EmptyHistory';
import { EntryMenu } from './EntryMenu';
import { HistoryHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';
import { OperatorChips } from './OperatorChips';
import { SearchQueryContext } from './SearchableText';

/** The inside of the History sheet, for the active session. */
export function HistoryContent({ onClose }: { onClose: () => void }): ReactNode {
  const { calculator, history: historyActions } = useStores();
  const { numberFormat } = useLocale();
  const playHaptic = usePlayHaptic();
  const decimalPlaces = useSetting('decimalPlaces');
  const history = useActiveSession((state) => state.history);
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [operator, setOperator] = useState<HistoryOperator | null>(null);
  const [menuEntry, setMenuEntry] = useState<HistoryEntry | null>(null);
  const [commentEntry, setCommentEntry] = useState<HistoryEntry | null>(null);

  const trimmedSearchText = searchText.trim();
  const query = parseSearchQuery(trimmedSearchText, numberFormat);
  const matches = searchHistory(history, { query, operator, decimalPlaces });
  const isFiltered = trimmedSearchText !== '' || operator !== null;

  function insertResult({ result }: HistoryEntry): void {
    calculator.insertValue(result);
    onClose();
  }

  function openEntryMenu(entry: HistoryEntry): void {
    Keyboard.dismiss();
    playHaptic('long-press');
    setMenuEntry(entry);
  }

  function startSearch(): void {
    setIsSearchFocused(true);
    indexHistory(history, decimalPlaces);
  }

  function clearFilter(): void {
    setSearchText('');
    setOperator(null);
  }

  return (
    <>
      <HistoryHeader matches={isFiltered ? matches : null} onClose={onClose} />
      {history.length > 0 && (
        <View style={styles.filters}>
          <SearchField
            label="Search history"
            disableFullscreenUI
            value={searchText}
            onChangeText={setSearchText}
            onFocus={startSearch}
            onBlur={() => setIsSearchFocused(false)}
            containerStyle={styles.filter}
          />
          <OperatorChips value={operator} onChange={setOperator} style={styles.filter} />
        </View>
      )}
      <SearchQueryContext value={query}>
        <HistoryList
          entries={matches}
          filterKey={`${operator} ${trimmedSearchText}`}
          isSearchFocused={isSearchFocused}
          emptyState={<EmptyHistory onClearFilter={clearFilter} onClose={onClose} />}
          onInsert={insertResult}
          onOpenMenu={openEntryMenu}
        />
      </SearchQueryContext>
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          onComment={() => setCommentEntry(menuEntry)}
          onEditExpression={onClose}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {commentEntry && (
        <TextPromptDialog
          title="Comment"
          label="Comment text"
          placeholder="What was this for?"
          initialText={commentEntry.comment ?? ''}
          maxLength={MAX_COMMENT_LENGTH}
          isMultiline
          onSave={(text) => historyActions.setComment(commentEntry.id, text)}
          onClose={() => setCommentEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
  },
  // The two filters share one line in landscape and on a tablet.
  filter: { flexGrow: 1, flexBasis: 286 },
});
