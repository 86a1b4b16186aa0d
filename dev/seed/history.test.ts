import { sumBy } from 'es-toolkit';

import { toTimestamp } from '@/domain/dates';
import { isExpenseKind, isRevenueKind } from '@/domain/effects';

import { generateHistory } from './history';
import { GROCERY } from './shops/grocery';
import { SALON } from './shops/salon';
import { WHOLESALER } from './shops/wholesaler';

function buildOptions(date: string, time: string) {
  return {
    businessId: '6f1c2b1e-3d0a-4c57-9a52-8b7e1f0c4d21',
    deviceId: 'device',
    ownerId: 'owner',
    memberIds: ['owner', 'staff'],
    setupDate: '2027-01-09',
    now: toTimestamp(date, time),
  };
}

describe.each([GROCERY, SALON, WHOLESALER])('the $type history', (definition) => {
  test.each(['00:01', '07:00', '13:30', '23:59'])('ends with an entry between midnight and %s', (time) => {
    const options = buildOptions('2027-01-09', time);

    const { transaction } = generateHistory(definition, options);

    const latestTimestamp = Math.max(...transaction.map(({ occurredAt }) => occurredAt));
    expect(latestTimestamp).toBeGreaterThanOrEqual(toTimestamp('2027-01-09'));
    expect(latestTimestamp).toBeLessThanOrEqual(options.now);
  });

  test('only appends entries on a later day', () => {
    const earlierEntries = generateHistory(definition, buildOptions('2027-01-09', '21:00')).transaction;

    const laterEntries = generateHistory(definition, buildOptions('2027-01-12', '09:00')).transaction;

    expect(laterEntries.length).toBeGreaterThan(earlierEntries.length);
    expect(laterEntries.slice(0, earlierEntries.length)).toEqual(earlierEntries);
  });

  test('has more revenue than expenses', () => {
    const { transaction } = generateHistory(definition, buildOptions('2027-01-09', '12:00'));

    const revenue = sumBy(transaction, ({ kind, amount }) => (isRevenueKind(kind) ? amount : 0));
    const expenses = sumBy(transaction, ({ kind, amount }) => (isExpenseKind(kind) ? amount : 0));
    expect(revenue).toBeGreaterThan(expenses);
  });
});
