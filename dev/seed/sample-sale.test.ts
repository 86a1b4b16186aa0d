import { toTimestamp } from '@/domain/dates';

import { buildReceipt, buildTransaction } from '../factories';
import { buildSampleSale } from './sample-sale';

const options = {
  businessId: '6f1c2b1e-3d0a-4c57-9a52-8b7e1f0c4d21',
  deviceId: 'device',
  ownerId: 'owner',
  now: toTimestamp('2027-01-09', '10:00'),
};
const storedSale = buildTransaction({ ...buildSampleSale({ transaction: [], receipt: [] }, options) });

test('adds no sale while today has one without a receipt', () => {
  expect(buildSampleSale({ transaction: [storedSale], receipt: [] }, options)).toBeNull();
});

test('moves the unused sale of an earlier day to today', () => {
  const now = toTimestamp('2027-01-10', '09:00');

  const sale = buildSampleSale({ transaction: [storedSale], receipt: [] }, { ...options, now });

  expect(sale).toMatchObject({ id: storedSale.id, occurredAt: now });
});

test('adds a new sale once a receipt is linked to the stored one', () => {
  const receipt = buildReceipt({ status: 'verified', matchedTransactionId: storedSale.id });

  const sale = buildSampleSale({ transaction: [storedSale], receipt: [receipt] }, options);

  expect(sale).toMatchObject({ amount: 750_00, method: 'bank' });
  expect(sale?.id).not.toBe(storedSale.id);
});
