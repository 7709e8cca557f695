import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { TOOL_IDS, type ToolId } from '@/constants/tool-catalog';
import { PageActiveContext, PagingLockContext } from '../shared/carousel-context';
import { useSelectTool } from '../shared/use-select-tool';
import { CarouselPage } from './CarouselPage';
import { usePaging } from './use-paging';

const SETTLE_DELAY_MS = TRANSITION_DURATION_MS + 100;

/** Returns the index at which the carousel last came to rest, or null until its first page has painted. */
function useSettledIndex(index: number): number | null {
  const [settledIndex, setSettledIndex] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledIndex(index)), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);
  return settledIndex;
}

/** Shows the page of `toolId`. Its neighbors mount once it is at rest; no other page is mounted. */
export function ToolCarousel({ toolId }: { toolId: ToolId }): ReactNode {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const selectTool = useSelectTool();
  const index = TOOL_IDS.indexOf(toolId);
  const settledIndex = useSettledIndex(index);
  const { gesture, trackStyle, isPagingLocked } = usePaging({
    index,
    pageCount: TOOL_IDS.length,
    pageWidth,
    onChange: (nextIndex) => selectTool(TOOL_IDS[nextIndex]),
  });

  useEffect(() => Keyboard.dismiss(), [index]);

  const isMounted = (pageIndex: number): boolean =>
    pageIndex === index || (settledIndex !== null && Math.abs(pageIndex - settledIndex) <= 1);

  return (
    <PagingLockContext value={isPagingLocked}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="tool-carousel" collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.track, { width: pageWidth * TOOL_IDS.length }, trackStyle]}>
            {TOOL_IDS.map(
              (id, pageIndex) =>
                isMounted(pageIndex) && (
                  <View
                    key={id}
                    testID={`tool-page-${id}`}
                    aria-hidden={pageIndex !== index}
                    collapsable={false}
                    style={[styles.page, { left: pageIndex * pageWidth, width: pageWidth }]}
                  >
                    <PageActiveContext value={pageIndex === (settledIndex ?? index)}>
                      <CarouselPage toolId={id} />
                    </PageActiveContext>
                  </View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </PagingLockContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
