import type { Activity } from '@/db/repositories/activity-log';

import { describeActivity } from './describe-activity';

function buildActivity(overrides: Partial<Activity>): Activity {
  const target = { targetId: 'target-id', targetEntity: null, targetName: null, targetAmount: null };
  return {
    id: 'id',
    actorId: 'actor-id',
    action: '',
    at: 0,
    updatedAt: 0,
    details: {},
    ...target,
    ...overrides,
  };
}

test('a void shows its amount and reason, and links to the transaction', () => {
  const activity = buildActivity({
    action: 'transaction.voided',
    targetEntity: 'transaction',
    targetAmount: 500_00,
    details: { reason: 'Entered twice' },
  });

  expect(describeActivity(activity)).toMatchObject({
    title: 'Voided an entry',
    target: 'Nu 500.00 · Entered twice',
    path: '/transactions/target-id',
  });
});

test('a settings change names its field and links to the page of that field', () => {
  const activity = buildActivity({ action: 'settings.edited', details: { fields: ['payeeNames'] } });

  expect(describeActivity(activity)).toMatchObject({
    target: 'Account holder names',
    path: '/settings/payee-accounts',
  });
});

test('an unknown action has a generic title and no link', () => {
  expect(describeActivity(buildActivity({ action: 'stock.counted' }))).toEqual({
    icon: 'time',
    title: 'Made a change',
    target: '',
  });
});
