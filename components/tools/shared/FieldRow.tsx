import { Children, createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/tokens';

const MIN_COLUMN_WIDTH = 116;
// Fits the card on the smallest phone.
const MAX_COLUMN_WIDTH = 250;

const ContentWidthContext = createContext<((width: number) => void) | null>(null);

/** Widens the enclosing column of a FieldRow, if there is one, to `width` at the default text size. */
export function useColumnWidth(width: number): void {
  const setContentWidth = useContext(ContentWidthContext);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, Math.ceil(width));
  useLayoutEffect(() => setContentWidth?.(columnWidth), [setContentWidth, columnWidth]);
}

/** Places fields side by side, and stacks them when a long number or large text needs the room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <Column>{child}</Column>)}</View>
  );
}

function Column({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(MIN_COLUMN_WIDTH);
  return (
    <View style={[styles.column, { minWidth: Math.min(MAX_COLUMN_WIDTH, contentWidth * fontScale) }]}>
      <ContentWidthContext value={setContentWidth}>{children}</ContentWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.md },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH },
});
