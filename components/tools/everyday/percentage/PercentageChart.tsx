import type { ReactNode } from 'react';
import { Decimal } from '@/lib/decimal';
import type { Percentage } from '@/lib/tools/percentage';
import { ShareChartCard, type ChartPart } from '../../charts/ShareChartCard';
import type { ModeGroup } from './percentage-modes';

type Split = { highlighted: ChartPart; rest: ChartPart; whole: ChartPart };

/** The labels of `portion`, `base` and `total` when `portion` is added to `base`. */
const GAIN_LABELS = {
  change: ['Increase', 'Starting value', 'New value'],
  tax: ['Tax', 'Price before tax', 'Price with tax'],
  margin: ['Profit', 'Cost', 'Selling price'],
};

/** The labels of `portion`, `total` and `base` when `portion` is negative. */
const LOSS_LABELS = {
  ...GAIN_LABELS,
  change: ['Decrease', 'New value', 'Starting value'],
  margin: ['Loss', 'Selling price', 'Cost'],
};

function createSplit(labels: string[], amounts: string[]): Split {
  const [highlighted, rest, whole] = labels.map((label, index) => ({ label, amount: amounts[index] }));
  return { highlighted, rest, whole };
}

function getSplit(groupId: ModeGroup['id'], { base, portion, total, remainder }: Percentage): Split {
  if (groupId === 'proportion') return createSplit(['Part', 'The rest', 'Whole'], [portion, remainder, base]);
  return Number(portion) < 0
    ? createSplit(LOSS_LABELS[groupId], [Decimal.abs(portion).toString(), total, base])
    : createSplit(GAIN_LABELS[groupId], [portion, base, total]);
}

type Props = { groupId: ModeGroup['id']; result: Percentage; formatAmount: (amount: string) => string };

/** Shows nothing unless the result splits a whole into two positive parts. */
export function PercentageChart({ groupId, result, formatAmount }: Props): ReactNode {
  const { highlighted, rest, whole } = getSplit(groupId, result);
  if (Number(highlighted.amount) <= 0 || Number(rest.amount) <= 0) return null;
  return (
    <ShareChartCard
      title="Breakdown"
      parts={[highlighted, rest]}
      total={whole}
      highlightedIndex={0}
      describeShare={() =>
        `The ${highlighted.label.toLowerCase()} as a share of the ${whole.label.toLowerCase()}`
      }
      formatAmount={formatAmount}
    />
  );
}
