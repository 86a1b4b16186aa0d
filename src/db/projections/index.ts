import { getCashEffect } from '@/domain/effects';
import type { Entity, RecordByEntity } from '@/domain/records';

import type { Database } from '../database';
import { updateCashBalance } from './cash-balance';
import { markStaleCustomers, refreshCustomerSummaries, updateCustomerEntries } from './customer-summaries';
import { updateDailySaleTotals } from './daily-sale-totals';
import { updateDailySearchTerms } from './daily-search-terms';
import { updateDailyTotals } from './daily-totals';
import { updatePayableBalances } from './payable-balances';
import { updateReceiptKeys } from './receipt-keys';
import type { RecordDiff } from './record-diff';

const UPDATERS: { [E in Entity]?: (database: Database, diff: RecordDiff<RecordByEntity[E]>) => void } = {
  business: (database, diff) => {
    updateCashBalance(database, diff, (business) => business.openingCash);
  },
  customer: (database, diff) => {
    markStaleCustomers(database, diff, (customer) => [customer.id, customer.openingBalance]);
  },
  transaction: (database, diff) => {
    updateDailyTotals(database, diff);
    updateDailySearchTerms(database, diff);
    updateDailySaleTotals(database, diff);
    updateCashBalance(database, diff, getCashEffect);
    updatePayableBalances(database, diff, ({ payableId, amount, voided }) => ({
      payableId,
      paidAmount: voided ? 0 : amount,
    }));
    updateCustomerEntries(database, diff);
  },
  payable: (database, diff) => {
    updatePayableBalances(database, diff, ({ id, amount, cancelled }) => ({
      payableId: id,
      owedAmount: cancelled ? 0 : amount,
    }));
  },
  receipt: updateReceiptKeys,
  cashMovement: (database, diff) => {
    updateCashBalance(database, diff, (movement) => (movement.voided ? 0 : movement.amount));
  },
  carryForward: (database, diff) => {
    updatePayableBalances(database, diff, ({ subject, subjectId, amount }) => ({
      payableId: subject === 'payable' ? subjectId : null,
      paidAmount: amount,
    }));
    updateCashBalance(database, diff, ({ subject, amount }) => (subject === 'cash' ? amount : 0));
    markStaleCustomers(database, diff, ({ subject, subjectId, amount }) => [
      subject === 'customer' ? subjectId : null,
      amount,
    ]);
  },
};

/** Applies `diff` to the running sums, and notes which summaries `refreshProjections` must recompute. */
export function updateProjections<E extends Entity>(
  database: Database,
  entity: E,
  diff: RecordDiff<RecordByEntity[E]>,
): void {
  UPDATERS[entity]?.(database, diff);
}

/** Separate from `updateProjections`, so that a restore recomputes each summary once instead of once a page. */
export function refreshProjections(database: Database): void {
  refreshCustomerSummaries(database);
}
