import { StyleSheet } from 'react-native';
import { contentStyles } from '@/components/ui/ScrollContent';

/** `rows` is the content container of a virtualized list of ListRow, which has its own padding. */
export const listStyles = StyleSheet.create({
  rows: { ...contentStyles.column, gap: 0, paddingHorizontal: 0 },
});
