import { range } from 'es-toolkit';

import { DAY_MS, type LocalDate } from '@/domain/dates';
import type { EntryFilter } from '@/domain/entry-filter';
import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice, type TestSession } from '@dev/testing/test-device';
import { NOW, OWNER, STAFF } from '@dev/testing/test-shop';

import { deleteRecords } from '../record-store';
import { dailySearchTerms } from '../schema';
import { searchEntries } from './entry-search';
import { editTransaction } from './transactions';

const customer = buildCustomer({ name: 'Dechen Zam' });

let device: TestDevice;

function searchAllPages(
  session: TestSession,
  filter: EntryFilter,
  cursor: LocalDate | null = null,
): string[] {
  const { items, nextCursor } = session.read(searchEntries, filter, cursor);
  return [
    ...items.map((entry) => entry.id),
    ...(nextCursor ? searchAllPages(session, filter, nextCursor) : []),
  ];
}

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
  device.seed(
    'transaction',
    [
      buildTransaction({
        id: 'itemized',
        items: [buildLineItem({ name: 'Red rice "A"' }), buildLineItem({ name: 'ཨེ་མ' })],
      }),
      buildTransaction({ id: 'credit', kind: 'credit_sale', customerId: customer.id, billNumber: 'A-0042' }),
      buildTransaction({ id: 'expense', kind: 'expense', note: 'Taxi, 10% extra', createdBy: STAFF.id }),
      buildTransaction({ id: 'till', source: 'till', method: 'card', amount: 1_250_50 }),
      buildTransaction({ id: 'voided', voided: true, method: 'bank', reference: 'JRN77' }),
    ].map((transaction, age) => ({ ...transaction, occurredAt: NOW - age * DAY_MS })),
  );
});

test.each<[EntryFilter, string[]]>([
  [{}, ['itemized', 'credit', 'expense', 'till', 'voided']],
  [{ range: { startDate: '2027-01-07', endDate: '2027-01-08' } }, ['credit', 'expense']],
  [{ kind: 'sale' }, ['itemized', 'credit', 'till', 'voided']],
  [{ kind: 'credit_sale' }, ['credit']],
  [{ method: 'bank' }, ['voided']],
  [{ category: 'Stock' }, ['expense']],
  [{ customerId: customer.id }, ['credit']],
  [{ memberId: OWNER.id }, ['itemized', 'credit', 'voided']],
  [{ source: 'till' }, ['till']],
  [{ voided: 'only' }, ['voided']],
  [{ voided: 'hidden', method: 'bank' }, []],
  [{ search: ' RICE ' }, ['itemized']],
  [{ search: '"a"' }, ['itemized']],
  [{ search: 'ཨེ' }, ['itemized']],
  [{ search: 'dechen' }, ['credit']],
  [{ search: 'a-0042' }, ['credit']],
  [{ search: 'jrn7' }, ['voided']],
  [{ search: 'Nu 1,250.50' }, ['till']],
  [{ search: '%' }, ['expense']],
  [{ search: '_' }, []],
  [{ search: "'!" }, []],
  [{ search: 'unitPrice' }, []],
])('the filter %j finds %j', (filter, expectedIds) => {
  expect(searchAllPages(device.owner, filter)).toEqual(expectedIds);
});

test('staff find only the entries of today, whatever the range', () => {
  expect(searchAllPages(device.staff, { range: { startDate: '2027-01-01', endDate: '2027-01-09' } })).toEqual(
    ['itemized'],
  );
});

test('an edited entry is found by its new note and not by its previous one', () => {
  device.owner.write(editTransaction, 'expense', { note: 'Bus fare' });

  expect(['bus', 'taxi'].map((search) => searchAllPages(device.owner, { search }))).toEqual([
    ['expense'],
    [],
  ]);
});

test('a renamed customer is found by the new name', () => {
  device.seed('customer', [{ ...customer, name: 'Aum Zam' }]);

  expect(searchAllPages(device.owner, { search: 'aum' })).toEqual(['credit']);
});

test('a name that many customers share finds the entries of all of them', () => {
  const namesakes = range(120).map(() => buildCustomer({ name: 'Karma' }));
  device.seed('customer', namesakes);
  device.seed(
    'transaction',
    namesakes.map(({ id }, age) => buildTransaction({ customerId: id, occurredAt: NOW - age * DAY_MS })),
  );

  expect(new Set(searchAllPages(device.owner, { search: 'karma' })).size).toBe(120);
});

test('day totals cover a day that exceeds the page size, without its voided entries', () => {
  device.seed(
    'transaction',
    range(60).map((index) => buildTransaction({ amount: 10_00, occurredAt: NOW, voided: index === 0 })),
  );

  expect(device.owner.read(searchEntries, {}, null).items[0]?.dayTotals.revenue).toBe(1_090_00);
});

test('deleting the last entry of a date deletes its search terms', () => {
  deleteRecords(device.database, 'transaction', ['expense', 'till', 'voided']);

  expect(device.database.select().from(dailySearchTerms).all()).toHaveLength(2);
});
