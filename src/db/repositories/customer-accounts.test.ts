import { range } from 'es-toolkit';

import { buildCustomer } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { CUSTOMER_SORTS, type CustomerQuery, listCustomerAccounts } from './customer-accounts';

const DEFAULT_QUERY: CustomerQuery = { search: '', filter: 'all', sort: 'name' };

let device: TestDevice;

function listNames(query: Partial<CustomerQuery>) {
  return device.staff
    .read(listCustomerAccounts, { ...DEFAULT_QUERY, ...query }, null)
    .items.map(({ name }) => name);
}

beforeAll(async () => {
  device = await createTestDevice();
  seedLedger(device, { name: 'Sonam', phoneE164: '+97517458821', note: 'Taxi driver' }, [{ amount: 900_00 }]);
  seedLedger(device, { name: 'jigme', phoneE164: '+9752322456' }, [{ amount: 300_00, date: '2026-11-01' }]);
  seedLedger(device, { name: 'Émile', note: '5% off' }, [
    { kind: 'repayment', amount: 50_00, date: '2027-01-05' },
  ]);
  seedLedger(device, { name: 'བཀྲ་ཤིས' });
  seedLedger(device, { name: 'Dawa', archived: true }, [{ amount: 500_00, date: '2027-01-02' }]);
  seedLedger(device, { name: 'Nima', archived: true });
});

test.each([
  ['all', ['Dawa', 'jigme', 'Sonam', 'Émile', 'བཀྲ་ཤིས']],
  ['owes', ['Dawa', 'jigme', 'Sonam']],
  ['overdue', ['jigme']],
  ['advance', ['Émile']],
  ['settled', ['བཀྲ་ཤིས']],
  ['archived', ['Dawa', 'Nima']],
] as const)('the filter "%s" lists %j', (filter, expectedNames) => {
  expect(listNames({ filter })).toEqual(expectedNames);
});

test.each([
  ['balance', ['Sonam', 'Dawa', 'jigme']],
  ['recent', ['Sonam', 'Émile', 'Dawa']],
  ['oldestDebt', ['jigme', 'Dawa', 'Sonam']],
] as const)('the sort "%s" starts with %j', (sort, expectedNames) => {
  expect(listNames({ sort }).slice(0, 3)).toEqual(expectedNames);
});

test.each([
  ['SON', ['Sonam']],
  ['taxi  sonam ', ['Sonam']],
  ['émile', ['Émile']],
  ['ཤིས', ['བཀྲ་ཤིས']],
  ['17 45 88', ['Sonam']],
  ['+975-17458821', ['Sonam']],
  ['02 322456', ['jigme']],
  ['nima', ['Nima']],
  ['%', ['Émile']],
  ['975', []],
  ['21 45 17', []],
  ["' or 1", []],
])('the search "%s" finds %j', (search, expectedNames) => {
  expect(listNames({ search })).toEqual(expectedNames);
});

test.each(CUSTOMER_SORTS)('pages sorted by %s list each of 45 tied customers once', async (sort) => {
  const { owner, seed } = await createTestDevice();
  seed(
    'customer',
    range(45).map(() => buildCustomer({ createdAt: 1 })),
  );

  const firstPage = owner.read(listCustomerAccounts, { ...DEFAULT_QUERY, sort }, null);
  const secondPage = owner.read(listCustomerAccounts, { ...DEFAULT_QUERY, sort }, firstPage.nextCursor);

  expect(secondPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(45);
});
