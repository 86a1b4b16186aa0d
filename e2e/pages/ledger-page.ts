import { expect, type Locator } from '@playwright/test';

import { DAY_MS } from '@/domain/dates';
import type { Customer, Transaction } from '@/domain/records';
import { buildCustomer, buildTransaction } from '@dev/factories';
import type { ShopClient } from '@dev/seed/shop-client';

import type { App } from '../support/app';

/** A credit sale unless `kind` is given. */
type EntryFields = Partial<Transaction> & { ageInDays?: number };

export async function pushLedger(
  shop: ShopClient,
  fields: Partial<Customer>,
  entries: EntryFields[] = [],
): Promise<Customer> {
  const customer = buildCustomer(fields);
  const transactions = entries.map(({ ageInDays = 0, ...entry }) =>
    buildTransaction({
      ...shop.author,
      kind: 'credit_sale',
      customerId: customer.id,
      occurredAt: Date.now() - ageInDays * DAY_MS,
      ...entry,
    }),
  );
  await shop.pushRecords('customer', [customer]);
  await shop.pushRecords('transaction', transactions);
  return customer;
}

export class LedgerPage {
  readonly balance: Locator;
  readonly searchField: Locator;
  readonly shareSheet: Locator;

  constructor(private readonly app: App) {
    this.balance = app.getFigure('Balance');
    this.searchField = app.page.getByRole('searchbox');
    this.shareSheet = app.getDialog('Share sheet');
  }

  async openLedger(customerName: string, tabName = 'Customers'): Promise<void> {
    await this.app.openTab(tabName);
    await this.app.getRow(customerName).click();
    await expect(this.balance).toBeVisible();
  }

  async selectMenuAction(label: string): Promise<void> {
    await this.app.pressButton('More actions');
    await this.app.pressButton(label, this.app.getDialog('More actions'));
  }

  /** Returns the decoded URL that a phone would open, and closes its dialog. */
  async readOpenedLink(): Promise<string> {
    const dialog = this.app.getDialog('Open link');
    const url = await dialog.locator('pre').innerText();
    await this.app.pressButton('Close', dialog);
    return url;
  }

  /** Shares the open statement as a PDF, and returns the HTML that a phone would print. */
  async sharePdf(): Promise<string> {
    await this.app.pressButton('PDF');
    const pageHtml = await this.shareSheet
      .getByRole('link')
      .evaluate(async (link: HTMLAnchorElement) => (await fetch(link.href)).text());
    await this.app.pressButton('Close', this.shareSheet);
    return pageHtml;
  }
}
