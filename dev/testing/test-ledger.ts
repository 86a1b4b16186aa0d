import { type LocalDate, toTimestamp } from '@/domain/dates';
import type { Customer, Transaction } from '@/domain/records';

import { buildCustomer, buildTransaction } from '../factories';
import type { TestDevice } from './test-device';
import { TODAY } from './test-shop';

/** A credit sale of this morning, unless `kind` or `date` is given. */
type EntryFields = Partial<Transaction> & { date?: LocalDate };

/** Stores a customer created on 1 June 2026. Entries of the same date keep the order of `entries`. */
export function seedLedger(
  device: TestDevice,
  fields: Partial<Customer>,
  entries: EntryFields[] = [],
): Customer {
  const customer = buildCustomer({ createdAt: toTimestamp('2026-06-01'), ...fields });
  const transactions = entries.map(({ date = TODAY, ...entry }, index) =>
    buildTransaction({
      kind: 'credit_sale',
      customerId: customer.id,
      occurredAt: toTimestamp(date, '09:00') + index,
      ...entry,
    }),
  );
  device.seed('customer', [customer]);
  device.seed('transaction', transactions);
  return customer;
}
