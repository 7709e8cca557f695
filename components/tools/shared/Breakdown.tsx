import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';

export function BreakdownCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Card>
  );
}

type RowProps = {
  label: string;
  value: string;
  /** The color of the row's series in a chart. */
  color?: string;
  /** Draws a rule above the row and sets it in bold. */
  isTotal?: boolean;
};

export function BreakdownRow({ label, value, color, isTotal = false }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.row, isTotal && styles.total]}
    >
      <View style={styles.labelGroup}>
        {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
        <AppText
          variant={isTotal ? 'strong' : 'body'}
          color={isTotal ? 'text' : 'secondaryText'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <AppText variant="strong" color={isTotal ? 'accent' : 'text'} isNumeric style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  total: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
  labelGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
}));
