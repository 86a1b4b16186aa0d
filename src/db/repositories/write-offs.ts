import type { Transaction } from '@/domain/records';
import { assertNotBlank } from '@/domain/validation';

import type { WriteContext } from '../context';
import { addAuditEntry } from './audit-entries';
import { getCustomerBalance } from './balances';
import { createTransaction } from './transactions';

interface WriteOff {
  customerId: string;
  amount: number;
  reason: string;
}

export function writeOffBalance(
  context: WriteContext,
  { customerId, amount, reason }: WriteOff,
): Transaction {
  assertNotBlank('reason', reason);
  if (amount > getCustomerBalance(context.database, customerId)) {
    throw new RangeError(`amount must not exceed the balance of customer ${customerId}`);
  }
  const writeOff = createTransaction(context, {
    kind: 'write_off',
    method: 'credit',
    customerId,
    amount,
    note: reason,
  });
  addAuditEntry(context, 'customer.written_off', customerId, { transactionId: writeOff.id, amount, reason });
  return writeOff;
}
