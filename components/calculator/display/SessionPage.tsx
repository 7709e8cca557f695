import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { TimerChip } from '@/components/tools/egg-timer/TimerChip';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import type { SessionStore } from '@/stores/sessions/session-store';
import { createDisplaySource } from './display-content';
import type { DisplayMetrics } from './display-metrics';
import { DisplayPill } from './DisplayPill';
import { ExpressionView } from './ExpressionView';
import { ResultLine } from './ResultLine';
import { SlotIndicator } from './SlotIndicator';

type Props = { store: SessionStore; metrics: DisplayMetrics; isActive: boolean };

function openSessions(): void {
  router.navigate('/sessions');
}

export function SessionPage({ store, metrics, isActive }: Props): ReactNode {
  const { padding, paddingTop, paddingBottom } = metrics;
  const format = useLocale().numberFormat;
  const decimalPlaces = useSetting('decimalPlaces');
  const name = useStore(store, (state) => state.session.name);
  const source = createDisplaySource(store, { metrics, format, decimalPlaces });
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
        <SlotIndicator store={store} />
      </View>
      <ExpressionView source={source} isActive={isActive} />
      <ResultLine source={source} isActive={isActive} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  sessionPill: { flexShrink: 1, marginRight: 'auto' },
});
