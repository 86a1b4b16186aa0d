import type { Locator } from '@playwright/test';

import type { App } from '../support/app';

export const STATEMENT_HEADER = 'Date,Narration,Withdrawal,Deposit';

type ListTitle = 'Confirmed by bank' | 'Not in the bank' | 'In the bank, not in your books';

export class BankCheckPage {
  constructor(private readonly app: App) {}

  async chooseStatement(lines: string[], name = 'statement.csv'): Promise<void> {
    await this.app.pressButton('Choose statement');
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(lines.join('\n')) };
    await this.app.getDialog('Files').getByLabel('Choose a file').setInputFiles(file);
  }

  /** Finds the list's selector only while the list has `rowCount` rows. */
  getListOption(title: ListTitle, rowCount: number): Locator {
    return this.app.page.getByRole('radio', { name: `${title}: ${rowCount}`, exact: true });
  }

  async assignColumn(heading: string, role: string): Promise<void> {
    await this.app.getRow(heading).click();
    await this.app.pressButton(role, this.app.getDialog(heading));
  }
}
