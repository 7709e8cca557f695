import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { GradientCard } from '@/components/ui/GradientCard';
import { useIsPremium } from '@/context/premium';
import { useSetting } from '@/context/settings';
import { useStores } from '@/context/stores';
import { getDisplayMetrics } from './display-metrics';
import { GestureHint } from './GestureHint';
import { PageDots } from './PageDots';
import { SessionPage } from './SessionPage';
import { useResultAnnouncements } from './use-result-announcements';
import { useSessionPager } from './use-session-pager';

type Props = { width: number; height: number; isInteractive: boolean };

/** The gradient card. It holds one page per session and mounts the active page and its neighbors. */
export function Display({ width, height, isInteractive }: Props): ReactNode {
  const { sessionList } = useStores();
  const { active, sessions: allSessions } = useStore(sessionList);
  const sessions = useIsPremium() ? allSessions : [active];
  const activeIndex = sessions.indexOf(active);
  const fontScale = useSetting('fontScale') * useWindowDimensions().fontScale;
  const metrics = getDisplayMetrics(width, height, fontScale);
  const { gesture, trackStyle, anchorIndex } = useSessionPager(sessions, activeIndex, width);
  useResultAnnouncements(active);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <GradientCard
        testID="display"
        collapsable={false}
        aria-hidden={!isInteractive}
        style={[{ width, height }, !isInteractive && styles.inert]}
      >
        {sessions.map(
          (store, index) =>
            Math.abs(index - activeIndex) <= 1 && (
              <Animated.View
                key={store.id}
                aria-hidden={store !== active}
                style={[styles.page, { width, height, left: (index - anchorIndex) * width }, trackStyle]}
              >
                <SessionPage store={store} metrics={metrics} isActive={store === active} />
              </Animated.View>
            ),
        )}
        <PageDots count={sessions.length} activeIndex={activeIndex} bottom={metrics.paddingBottom / 2 - 2} />
        {isInteractive && <GestureHint metrics={metrics} />}
      </GradientCard>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
