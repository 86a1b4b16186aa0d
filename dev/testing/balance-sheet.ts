import { listRecords } from '@/db/record-store';
import { getCashOnHand, getCustomerBalance } from '@/db/repositories/balances';
import { findPayable } from '@/db/repositories/payable-lists';
import type { Runtime } from '@/runtime/runtime';

import { createTestSession } from './test-device';
import { OWNER } from './test-shop';

export interface BalanceSheet {
  cashOnHand: number;
  balanceByCustomerId: Record<string, number>;
  remainderByPayableId: Record<string, number | undefined>;
}

/** Reads the figures as the screens do, from the projections. */
export function readBalanceSheet(runtime: Runtime): BalanceSheet {
  const { database } = runtime;
  const owner = createTestSession(runtime, OWNER);
  return {
    cashOnHand: getCashOnHand(database),
    balanceByCustomerId: Object.fromEntries(
      listRecords(database, 'customer').map(({ id }) => [id, getCustomerBalance(database, id)]),
    ),
    remainderByPayableId: Object.fromEntries(
      listRecords(database, 'payable').map(({ id }) => [id, owner.read(findPayable, id)?.remainingAmount]),
    ),
  };
}
