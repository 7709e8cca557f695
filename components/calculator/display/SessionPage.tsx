import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TimerChip } from '@/components/tools/egg-timer/TimerChip';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/tokens';
import type { SessionStore } from '@/stores/sessions/session-store';
import type { DisplayMetrics } from './display-metrics';
import { DisplayPill } from './DisplayPill';
import { ExpressionView } from './ExpressionView';
import { ResultLine } from './ResultLine';
import { SlotIndicator } from './SlotIndicator';

export type SessionPageProps = { store: SessionStore; metrics: DisplayMetrics; isActive: boolean };

function openSessions(): void {
  router.navigate('/sessions');
}

export function SessionPage(props: SessionPageProps): ReactNode {
  const { padding, paddingTop, paddingBottom } = props.metrics;
  const name = useStore(props.store, (state) => state.session.name);
  return (
    <View style={[styles.page, { paddingHorizontal: padding, paddingTop, paddingBottom }]}>
      <View style={styles.topRow}>
        <DisplayPill
          label={name}
          accessibilityLabel={`Session: ${name}`}
          trailing={<Icon name="chevron-down" size={14} color="onGradient" />}
          onPress={openSessions}
          onLongPress={openSessions}
          style={styles.sessionPill}
        />
        <TimerChip />
        <SlotIndicator store={props.store} />
      </View>
      <ExpressionView {...props} />
      <ResultLine {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  sessionPill: { flexShrink: 1, marginRight: 'auto' },
});
