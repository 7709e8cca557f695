import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { Card } from '@/components/ui/Card';
import { contentStyles } from '@/components/ui/ScrollContent';
import { SPACE } from '@/constants/tokens';

// Fills a tall phone in the first render.
const INITIAL_ROW_COUNT = 14;
// In viewport heights. The default, 21, would render most of the list again on each search keystroke.
const RENDER_WINDOW_SIZE = 3;

/** A virtualized list of ListRow that scrolls inside a card. */
export function ListCard<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <View style={[contentStyles.column, styles.area]}>
      <Card isList style={styles.card}>
        <FlatList
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          contentContainerStyle={styles.rows}
          {...props}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingBottom: SPACE.sm },
  card: { flexShrink: 1, overflow: 'hidden', paddingVertical: 0 },
  rows: { paddingVertical: SPACE.xs },
});
