import { createContext, useContext, type ReactNode } from 'react';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { useLocale } from '@/context/locale';
import { BLANK_QUERY, findNumericMatches, findTextMatches } from '@/lib/history/search-query';

/** A context rather than a prop, so that a keystroke renders only the text of the cards that stay listed. */
export const SearchQueryContext = createContext(BLANK_QUERY);

/** The content of an AppText, with the matches of the current search highlighted. */
export function SearchableText({ text, isNumeric }: { text: string; isNumeric?: boolean }): ReactNode {
  const query = useContext(SearchQueryContext);
  const { numberFormat } = useLocale();
  const ranges = isNumeric ? findNumericMatches(text, query, numberFormat) : findTextMatches(text, query);
  return <HighlightedText text={text} ranges={ranges} />;
}
