import type { ReactNode } from 'react';
import { groupShares } from '@/lib/tools/money';
import { BreakdownRow } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';

/** Says who pays what. It is empty for one person. */
export function ShareRows({ shares }: { shares: string[] }): ReactNode {
  const { formatMoney } = useFormatters();
  if (shares.length === 1) return null;
  return groupShares(shares).map(({ count, amount }) => (
    <BreakdownRow
      key={amount}
      label={count === 1 ? '1 person pays' : `${count} people each pay`}
      value={formatMoney(amount)}
    />
  ));
}
