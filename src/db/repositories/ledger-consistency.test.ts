/** Compares every view of the ledger with a reference model that sums the stored records oldest first. */
import { randomUUID } from 'node:crypto';

import { sortBy, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { addToDate, DAY_MS, toLocalDate, toTimestamp } from '@/domain/dates';
import type { Transaction } from '@/domain/records';
import { sumBalanceChanges } from '@/domain/statement';
import { createTestDevice, type TestDevice, type TestSession } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';
import { NOW, TODAY } from '@dev/testing/test-shop';

import { deleteRecords, getRecord, listRecords } from '../record-store';
import { listCustomerAccounts } from './customer-accounts';
import { getCustomerStatement } from './customer-statements';
import { editCustomer } from './customers';
import { type LedgerCursor, type LedgerRow, listLedgerRows } from './ledger';
import { getAdvanceTotal, getAgeing, getOutstandingTotal, getOverdueAmount } from './receivables';
import { getTodayFigures } from './totals';
import { createTransaction, editTransaction, voidTransaction } from './transactions';
import { writeOffBalance } from './write-offs';

const CUSTOMER_IDS = ['first', 'second'];
const RETENTION_CUTOFF = toTimestamp('2026-10-15');
const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 4, arbitrary: fc.constant('credit_sale') },
    { weight: 3, arbitrary: fc.constant('repayment') },
    { weight: 4, arbitrary: fc.constantFrom('sale', 'writeOff', 'edit', 'void', 'editOpening', 'retention') },
  ),
  customerId: fc.oneof({ weight: 4, arbitrary: fc.constant('first') }, fc.constant('second')),
  amount: fc.integer({ min: 1, max: 5_000_00 }),
  ageInDays: fc.oneof(fc.constant(0), fc.nat(120), fc.nat(120)),
  targetIndex: fc.nat(),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario extends TestDevice {
  /** Retention has deleted these from the database; the reference model still counts them. */
  expiredEntries: Transaction[];
}

function sumEntries(entries: Transaction[]) {
  return sumBy(entries, ({ kind, amount }) => (kind === 'credit_sale' ? amount : -amount));
}

function selectEntries(transactions: Transaction[], customerId: string) {
  const entries = transactions.filter(
    (entry) => entry.customerId === customerId && entry.kind !== 'sale' && !entry.voided,
  );
  return sortBy(entries, ['occurredAt', 'id']);
}

function computeExpectedAccount({ database, expiredEntries }: Scenario, customerId: string) {
  const { openingBalance } = getRecord(database, 'customer', customerId);
  const entries = selectEntries([...expiredEntries, ...listRecords(database, 'transaction')], customerId);
  const charges = [
    { amount: Math.max(openingBalance, 0), dueDate: '2026-07-01' },
    ...entries
      .filter(({ kind }) => kind === 'credit_sale')
      .map(({ amount, occurredAt }) => ({ amount, dueDate: addToDate(toLocalDate(occurredAt), 30) })),
  ];
  let unallocatedAmount =
    Math.max(-openingBalance, 0) - sumEntries(entries.filter(({ kind }) => kind !== 'credit_sale'));
  let overdueAmount = 0;
  for (const { amount, dueDate } of charges) {
    const settledAmount = Math.min(amount, unallocatedAmount);
    unallocatedAmount -= settledAmount;
    if (dueDate < TODAY) overdueAmount += amount - settledAmount;
  }
  const entriesUntilDecember = entries.filter(
    ({ occurredAt }) => toLocalDate(occurredAt) <= DECEMBER.endDate,
  );
  return {
    id: customerId,
    balance: openingBalance + sumEntries(entries),
    decemberBalance: openingBalance + sumEntries(entriesUntilDecember),
    overdueAmount,
  };
}

function applyRetention(scenario: Scenario, subjectId: string) {
  const { database, expiredEntries, seed } = scenario;
  const entries = selectEntries(listRecords(database, 'transaction'), subjectId).filter(
    ({ occurredAt }) => occurredAt < RETENTION_CUTOFF,
  );
  expiredEntries.push(...entries);
  deleteRecords(
    database,
    'transaction',
    entries.map(({ id }) => id),
  );
  seed('carryForward', [
    {
      id: randomUUID(),
      subject: 'customer',
      subjectId,
      amount: sumEntries(entries),
      cutoffAt: RETENTION_CUTOFF,
    },
  ]);
}

function applyOperation(scenario: Scenario, { type, customerId, amount, ageInDays, targetIndex }: Operation) {
  const { owner, database } = scenario;
  const fields = { customerId, amount, occurredAt: NOW - ageInDays * DAY_MS };
  const candidates = listRecords(database, 'transaction').filter(({ voided }) => !voided);
  const target = candidates[targetIndex % candidates.length];
  switch (type) {
    case 'edit':
      return target && owner.write(editTransaction, target.id, fields);
    case 'void':
      return target && owner.write(voidTransaction, target.id, 'Mistake');
    case 'editOpening':
      return owner.write(editCustomer, customerId, { openingBalance: amount - 2_000_00 });
    case 'retention':
      return applyRetention(scenario, customerId);
    case 'writeOff': {
      const { balance } = computeExpectedAccount(scenario, customerId);
      return (
        balance > 0 &&
        owner.write(writeOffBalance, { customerId, amount: Math.min(amount, balance), reason: 'Goodwill' })
      );
    }
    default:
      return owner.write(createTransaction, {
        ...fields,
        kind: type,
        method: type === 'credit_sale' ? 'credit' : 'cash',
      });
  }
}

function listAllRows(
  session: TestSession,
  customerId: string,
  cursor: LedgerCursor | null = null,
): LedgerRow[] {
  const { items, nextCursor } = session.read(listLedgerRows, customerId, cursor);
  return nextCursor === null ? items : [...items, ...listAllRows(session, customerId, nextCursor)];
}

function assertAccountViews(
  session: TestSession,
  { id, balance, overdueAmount }: ReturnType<typeof computeExpectedAccount>,
) {
  const { items } = session.read(listCustomerAccounts, { search: '', filter: 'all', sort: 'name' }, null);
  const statement = session.read(getCustomerStatement, id, 'recent');
  let runningBalance = 0;
  for (const row of listAllRows(session, id).reverse()) {
    runningBalance += 'kind' in row ? sumEntries(selectEntries([row], id)) : row.balance;
    expect(row.balance).toBe(runningBalance);
  }

  expect(runningBalance).toBe(balance);
  expect(items.find((account) => account.id === id)?.balance).toBe(balance);
  expect(statement).toMatchObject({ closingBalance: balance, overdueAmount });
  expect(statement.broughtForward + sumBalanceChanges(statement.lines)).toBe(balance);
}

function assertAllViews(scenario: Scenario) {
  const { owner, staff } = scenario;
  const expectedAccounts = CUSTOMER_IDS.map((id) => computeExpectedAccount(scenario, id));
  const expectedOutstanding = sumBy(expectedAccounts, ({ balance }) => Math.max(balance, 0));
  const expectedOverdue = sumBy(expectedAccounts, ({ overdueAmount }) => overdueAmount);
  for (const account of expectedAccounts) {
    assertAccountViews(owner, account);
    assertAccountViews(staff, account);
    expect(owner.read(getCustomerStatement, account.id, DECEMBER).closingBalance).toBe(
      account.decemberBalance,
    );
  }

  expect(owner.read(getTodayFigures).creditOutstanding).toBe(expectedOutstanding);
  expect(owner.read(getOutstandingTotal).amount).toBe(expectedOutstanding);
  expect(owner.read(getAdvanceTotal).amount).toBe(
    sumBy(expectedAccounts, ({ balance }) => Math.max(-balance, 0)),
  );
  expect(owner.read(getOverdueAmount)).toBe(expectedOverdue);
  expect(sum(Object.values(owner.read(getAgeing)))).toBe(expectedOutstanding);
  expect(owner.read(getAgeing).notDue).toBe(expectedOutstanding - expectedOverdue);
}

test('the list, ledger, statement, ageing and dashboard agree after any sequence of operations', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 100, size: 'max' });
  const openingArbitrary = fc.integer({ min: -1_000_00, max: 3_000_00 });
  const property = fc.asyncProperty(
    operationsArbitrary,
    openingArbitrary,
    async (operations, openingBalance) => {
      const scenario = { ...(await createTestDevice()), expiredEntries: [] };
      for (const id of CUSTOMER_IDS) seedLedger(scenario, { id, openingBalance });
      for (const operation of operations) applyOperation(scenario, operation);
      assertAllViews(scenario);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 15 });
});
