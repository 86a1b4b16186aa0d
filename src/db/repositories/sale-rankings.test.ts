import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';
import { buildSaleDraft } from '@dev/testing/sale-factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, OWNER, STAFF, TODAY } from '@dev/testing/test-shop';

import { listTopBuyers, listTopItems, listWorkerTakings } from './sale-rankings';
import { createSale } from './sales';
import { editTransaction, voidTransaction } from './transactions';

const RANGE = { startDate: '2027-01-03', endDate: TODAY };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('items are ranked by their amount within the range', () => {
  const rice = buildLineItem({ name: 'Red rice', quantity: 1500, unitPrice: 100_00 });
  const milk = buildLineItem({ name: 'Milk', unit: 'litre', unitPrice: 200_00 });
  device.seed('transaction', [
    buildTransaction({ items: [rice, milk], occurredAt: NOW }),
    buildTransaction({ items: [rice], occurredAt: toTimestamp('2027-01-03') }),
    buildTransaction({ items: [milk], occurredAt: toTimestamp('2027-01-02', '23:59') }),
  ]);

  expect(device.owner.read(listTopItems, RANGE)).toMatchObject([
    { subject: 'Red rice', unit: 'kg', quantity: 3000, amount: 300_00 },
    { subject: 'Milk', unit: 'litre', quantity: 1000, amount: 200_00 },
  ]);
});

test('the items of a voided sale leave the ranking', () => {
  const sale = buildTransaction({ items: [buildLineItem()], occurredAt: NOW });
  device.seed('transaction', [sale]);

  device.owner.write(voidTransaction, sale.id, 'Typed twice');

  expect(device.owner.read(listTopItems, RANGE)).toEqual([]);
});

test('takings include sales without a worker and exclude expenses', () => {
  device.seed('transaction', [
    buildTransaction({ amount: 400_00, servedBy: STAFF.id, occurredAt: NOW }),
    buildTransaction({ amount: 100_00, occurredAt: NOW }),
    buildTransaction({ kind: 'expense', occurredAt: NOW }),
  ]);

  expect(device.owner.read(listWorkerTakings, RANGE)).toMatchObject([
    { subject: STAFF.id, amount: 400_00 },
    { subject: '', amount: 100_00 },
  ]);
});

test('an edit of servedBy moves the takings to the other worker', () => {
  const sale = buildTransaction({ servedBy: STAFF.id, occurredAt: NOW });
  device.seed('transaction', [sale]);

  device.owner.write(editTransaction, sale.id, { servedBy: OWNER.id });

  expect(device.owner.read(listWorkerTakings, RANGE)).toMatchObject([{ subject: OWNER.id, amount: 500_00 }]);
});

test('a split payment counts as one sale of its full amount', () => {
  const buyer = buildCustomer({ name: 'Subba Store' });
  device.seed('customer', [buyer]);

  device.staff.write(createSale, buildSaleDraft({ customerId: buyer.id, partPayments: { bank: 200_00 } }));

  expect(device.owner.read(listTopBuyers, RANGE)).toMatchObject([
    { name: 'Subba Store', amount: 500_00, saleCount: 1 },
  ]);
});

test.each([listTopItems, listWorkerTakings, listTopBuyers])('staff cannot call %p', (listRanking) => {
  expect(() => device.staff.read(listRanking, RANGE)).toThrow(PermissionError);
});
