import { sumBy } from 'es-toolkit';

import { isExpenseKind, isRevenueKind } from './effects';
import type { TransactionKind } from './records';

export interface KindTotals {
  revenue: number;
  expenses: number;
  repayments: number;
  supplierPayments: number;
}

/** `rows` are transactions or sums of them. */
export function sumKindTotals(
  rows: { kind: TransactionKind; amount: number; voided?: boolean }[],
): KindTotals {
  const sumKinds = (isIncluded: (kind: TransactionKind) => boolean): number =>
    sumBy(rows, ({ kind, amount, voided }) => (!voided && isIncluded(kind) ? amount : 0));
  return {
    revenue: sumKinds(isRevenueKind),
    expenses: sumKinds(isExpenseKind),
    repayments: sumKinds((kind) => kind === 'repayment'),
    supplierPayments: sumKinds((kind) => kind === 'supplier_payment'),
  };
}
