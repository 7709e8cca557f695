import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { contentStyles, ScrollContent } from '@/components/ui/ScrollContent';
import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';

const MIN_REGULAR_HEIGHT = 700;
const MIN_TABLET_HEIGHT = 1000;

/** True when the window's height, relative to the text size, cannot hold the whole offer. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

type Props = { hero: ReactNode; benefits: ReactNode; controls: ReactNode };

/** Keeps `controls` in view: pinned to a phone's bottom edge, beside the list in landscape, inline on a tablet. */
export function UpgradeLayout({ hero, benefits, controls }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactHeight();

  if (isCompact && width > height) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          <ScrollContent>
            {hero}
            {controls}
          </ScrollContent>
        </View>
        <View style={[styles.column, styles.trailingColumn]}>
          <ScrollContent tabIndex={0}>{benefits}</ScrollContent>
        </View>
      </View>
    );
  }

  const isPinned = height < MIN_TABLET_HEIGHT;
  return (
    <>
      <ScrollContent tabIndex={0}>
        {hero}
        {benefits}
        {!isPinned && controls}
      </ScrollContent>
      {isPinned && (
        <View style={[contentStyles.column, styles.footer, isCompact && styles.divider]}>{controls}</View>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  columns: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  column: { flex: 1 },
  // Leaves one gutter between the columns instead of two.
  trailingColumn: { marginLeft: -GUTTER },
  footer: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
  divider: { borderTopWidth: 1, borderColor: palette.border },
}));
