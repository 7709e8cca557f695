import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { createStyleHook } from '@/context/palette';
import type { BackupOverview } from '@/lib/backup/backup';
import { formatTime } from '@/lib/format-timestamp';
import { formatNumber } from '@/lib/number-format/format-number';

export function BackupContents({ summary }: { summary: BackupOverview }): ReactNode {
  const styles = useStyles();
  const { device, numberFormat } = useLocale();
  const formatCount = (count: number): string => formatNumber(String(count), numberFormat);
  const rows = [
    [
      'Saved',
      `${format(summary.createdAt, 'MMM d, y')}, ${formatTime(summary.createdAt, device.uses24HourClock)}`,
    ],
    ['Sessions', formatCount(summary.sessionCount)],
    ['History entries', formatCount(summary.entryCount)],
    ['Templates', formatCount(summary.templateCount)],
  ];
  return (
    <View style={styles.table}>
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="control" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="control" isNumeric>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  table: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
}));
