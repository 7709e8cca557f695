import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextColor } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { formatMonth } from '@/lib/tools/finance/periods';
import type { ScheduleLayout } from '@/lib/tools/finance/schedule-layout';
import type { ScheduleTable, TableRow } from '@/lib/tools/finance/schedule-table';
import { BreakdownRow } from '../../shared/Breakdown';
import { useCurrency, useFormatters } from '../../shared/use-formatters';
import { useToday } from '../use-today';

const BORDER_WIDTH = 1;
const ROW_PADDING = 10;
export const ROW_INSET = BORDER_WIDTH + ROW_PADDING;
const LINE_HEIGHT_RATIO = 1.35;

/** A null `layout` gives each amount its own line. */
type Props = { table: ScheduleTable; layout: ScheduleLayout | null };

export function ScheduleHeader({ table, layout }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.headerBackdrop}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {layout ? (
          <Cells layout={layout} dateLines={['Date']} texts={table.columns} isHeader />
        ) : (
          <AppText variant="control" color="accent">
            {table.name}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ScheduleRow({ table, row, layout }: Props & { row: TableRow }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDecimal, formatMoney } = useFormatters();
  const { digits } = useCurrency();
  const month = formatMonth(today, row.monthOffset);
  const period = `${table.periodLabel} ${row.periodNumber}`;
  const amounts = row.amounts.map((amount) => formatMoney(amount));

  if (!layout) {
    return (
      <View style={[styles.row, styles.stackedRow]}>
        <AppText variant="strong" color="accent">
          {month} · {period}
        </AppText>
        {table.columns.map((label, index) => (
          <BreakdownRow key={label} label={label} value={amounts[index]} />
        ))}
      </View>
    );
  }
  const description = table.columns.map((label, index) => `${label} ${amounts[index]}`).join(', ');
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`${period}, ${month}: ${description}`}
      style={styles.row}
    >
      <Cells
        layout={layout}
        dateLines={[month, period]}
        texts={row.amounts.map((amount) => formatDecimal(amount, digits))}
      />
    </View>
  );
}

export function ScheduleFooter(): ReactNode {
  const styles = useStyles();
  const { symbol } = useCurrency();
  return (
    <View style={[styles.row, styles.footer]}>
      <AppText variant="caption" color="secondaryText">
        Amounts are in {symbol}. Dates count from this month.
      </AppText>
    </View>
  );
}

type CellsProps = { layout: ScheduleLayout; dateLines: string[]; texts: string[]; isHeader?: boolean };

/** `layout.fontSize` includes the system text size. */
function Cells({ layout, dateLines, texts, isHeader = false }: CellsProps): ReactNode {
  const styles = useStyles();
  const font = { fontSize: layout.fontSize, lineHeight: Math.ceil(layout.fontSize * LINE_HEIGHT_RATIO) };
  const color: TextColor = isHeader ? 'accent' : 'text';
  return (
    <>
      <View style={{ flex: layout.dateWidth }}>
        {dateLines.map((line, index) => (
          <AppText
            key={index}
            variant={index === 0 ? 'control' : 'caption'}
            color={index === 0 ? color : 'secondaryText'}
            allowFontScaling={false}
            style={font}
          >
            {line}
          </AppText>
        ))}
      </View>
      {layout.columns.map(({ index, width }) => (
        <AppText
          key={index}
          variant={isHeader || index === texts.length - 1 ? 'control' : 'caption'}
          color={color}
          isNumeric
          allowFontScaling={false}
          style={[font, styles.amount, { flex: width }]}
        >
          {texts[index]}
        </AppText>
      ))}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: SPACE.xs, paddingVertical: SPACE.md },
  // Hides the rows that scroll behind the rounded corners.
  headerBackdrop: { backgroundColor: palette.background },
  header: {
    paddingVertical: SPACE.md,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.button,
    borderTopRightRadius: RADIUS.button,
    backgroundColor: palette.accentTint,
  },
  footer: {
    paddingVertical: SPACE.md,
    borderBottomLeftRadius: RADIUS.button,
    borderBottomRightRadius: RADIUS.button,
  },
  amount: { textAlign: 'right' },
}));
