import { toTimestamp } from '@/domain/dates';
import type { AuditEntry } from '@/domain/records';
import { buildTransaction } from '@dev/factories';
import { NOW } from '@dev/testing/test-shop';

import { listHistoryEvents } from './history-events';

const EARLIER_TIME = toTimestamp('2027-01-05', '14:00');
const entry = buildTransaction({ occurredAt: EARLIER_TIME });

function listEvents(action: string, details: AuditEntry['details']) {
  const auditEntry = {
    id: 'audit',
    actorId: 'owner',
    targetId: entry.id,
    at: NOW,
    updatedAt: NOW,
    action,
    details,
  };
  return listHistoryEvents(entry, [auditEntry], () => 'Dechen');
}

test('an edit lists each changed field with its values', () => {
  const events = listEvents('transaction.edited', {
    before: { amount: 500_00, method: 'cash', customerId: null, note: 'cash' },
    after: { amount: 50_00, method: 'credit', customerId: 'customer', note: null },
  });

  expect(events[1]?.lines).toEqual([
    'Amount changed from Nu 500.00 to Nu 50.00',
    'Payment method changed from Cash to Credit',
    'Customer set to Dechen',
    'Note “cash” removed',
  ]);
});

test('the creation keeps its time after the date is edited', () => {
  const events = listEvents('transaction.edited', {
    before: { occurredAt: NOW },
    after: { occurredAt: EARLIER_TIME },
  });

  expect(events[0]).toMatchObject({ kind: 'added', at: NOW });
});

test('a backdated entry has one creation event, at the time that it was recorded', () => {
  expect(listEvents('transaction.backdated', {})).toMatchObject([{ kind: 'backdated', at: NOW }]);
});
