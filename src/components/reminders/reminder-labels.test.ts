import { toTimestamp } from '@/domain/dates';
import { DEVICE_LINK, TODAY } from '@dev/testing/test-shop';

import { describeLastSent, formatReminderMessage } from './reminder-labels';

test.each([
  [null, 'Not reminded yet'],
  [toTimestamp('2027-01-09', '00:00'), 'Sent today'],
  [toTimestamp('2027-01-08', '23:59'), 'Sent yesterday'],
  [toTimestamp('2027-01-02'), 'Sent 7 days ago'],
])('lastSentAt %s is described as "%s"', (lastSentAt, expectedLabel) => {
  expect(describeLastSent({ lastSentAt }, TODAY)).toBe(expectedLabel);
});

test.each([
  [900_00, 'that your balance of Nu 900.00 is now due'],
  [300_00, 'that Nu 300.00 of your balance of Nu 900.00 is now due'],
])('the message for overdueAmount %d says "%s"', (overdueAmount, expectedText) => {
  const reminder = { name: 'Karma', balance: 900_00, overdueAmount };

  expect(formatReminderMessage({ ...DEVICE_LINK, members: [] }, reminder)).toContain(expectedText);
});
