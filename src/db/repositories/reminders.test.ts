import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';
import { NOW } from '@dev/testing/test-shop';

import { editCustomer } from './customers';
import { findNextReminder, listReminders, recordReminderSent, recordUpdateSent } from './reminders';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  seedLedger(device, { id: 'second' }, [{ amount: 300, date: '2026-12-01' }, { amount: 50 }]);
  seedLedger(device, { id: 'first' }, [{ amount: 100, date: '2026-11-01' }]);
  seedLedger(device, { id: 'not-due' }, [{ amount: 900 }]);
});

test('the list has the overdue customers, oldest debt first', () => {
  expect(device.owner.read(listReminders, null).items).toMatchObject([
    { id: 'first', overdueAmount: 100, lastSentAt: null },
    { id: 'second', overdueAmount: 300, balance: 350 },
  ]);
});

test('lastSentAt is the time of the latest reminder or update', () => {
  device.owner.write(recordReminderSent, 'first');
  device.owner.write(recordReminderSent, 'second');
  device.clock.advance(DAY_MS);
  device.staff.write(recordUpdateSent, 'first');
  device.owner.write(editCustomer, 'second', { note: 'Teacher' });

  expect(device.owner.read(listReminders, null).items.map((item) => item.lastSentAt)).toEqual([
    NOW + DAY_MS,
    NOW,
  ]);
});

test('findNextReminder iterates over the list and then returns null', () => {
  const first = device.owner.read(findNextReminder, null);
  const second = device.owner.read(findNextReminder, first);

  expect([first?.id, second?.id, device.owner.read(findNextReminder, second)]).toEqual([
    'first',
    'second',
    null,
  ]);
});

test('findNextReminder skips a whole page of customers who were reminded today', () => {
  for (const index of range(41)) {
    device.owner.write(recordReminderSent, seedLedger(device, { openingBalance: index + 1 }).id);
  }

  expect(device.owner.read(findNextReminder, null)?.id).toBe('first');
});

test('staff cannot list reminders', () => {
  expect(() => device.staff.read(listReminders, null)).toThrow(PermissionError);
});
