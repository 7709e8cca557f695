import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { BILLING_OUTCOME_MESSAGES, type BillingOutcome } from '@/lib/premium/billing-outcome';

const OUTCOME_ICONS: Partial<Record<BillingOutcome, IconName>> = {
  pending: 'time',
  unavailable: 'cloud-offline',
};

export function OutcomeNotice({ outcome }: { outcome: BillingOutcome }): ReactNode {
  const styles = useStyles();
  const message = BILLING_OUTCOME_MESSAGES[outcome];
  const isError = outcome === 'unavailable';
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, isError && styles.error]}>
      <Icon name={OUTCOME_ICONS[outcome] ?? 'information-circle'} color={isError ? 'danger' : 'accent'} />
      <AppText variant="control" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: palette.accentTint,
  },
  error: { backgroundColor: palette.dangerTint },
  message: { flex: 1 },
}));
