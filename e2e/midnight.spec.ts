import { addToDate, MINUTE_MS, toLocalDate, toTimestamp } from '@/domain/dates';

import { SalePage } from './pages/sale-page';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

test(
  'the day changes at midnight in Thimphu on a device in another time zone',
  { tag: '@books' },
  async ({ app, shop, page }) => {
    const lastMinute = toTimestamp(addToDate(toLocalDate(Date.now()), 1), '23:59') + MINUTE_MS / 2;
    await page.clock.install();
    await app.signIn(shop);
    // Online, the server's time would correct the device's clock.
    await app.setOffline(true);
    await expect(app.getText('Offline. You can keep working.')).toBeVisible();
    await page.clock.setFixedTime(lastMinute);
    await app.unlock(shop.owner);
    await new SalePage(app).addSale('500');
    await expect(app.getFigure("Today's revenue")).toContainText('Nu 500.00');

    await page.clock.setFixedTime(lastMinute + 2 * MINUTE_MS);

    await expect(app.getFigure("Today's revenue")).toContainText('Nu 0.00');
    await new SalePage(app).addSale('70');
    await app.openMenuItem('Transactions');
    await expect(app.getText(/^(Today|Yesterday|Sales Nu\s.*|Cash · .*m)$/)).toHaveText([
      'Today',
      'Sales Nu 70.00',
      'Cash · 12:01 am',
      'Yesterday',
      'Sales Nu 500.00',
      'Cash · 11:59 pm',
    ]);
  },
);
