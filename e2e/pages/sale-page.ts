import { expect } from '@playwright/test';

import type { App } from '../support/app';

type MethodLabel = 'Cash' | 'Bank' | 'Card' | 'Credit';

export class SalePage {
  constructor(private readonly app: App) {}

  /** Records a sale from a retail shop's dashboard. `keys` is an amount or a calculation: "3×45+120". */
  async addSale(keys: string, method: MethodLabel = 'Cash'): Promise<void> {
    await this.app.pressButton('Add sale');
    await this.app.selectOption(method);
    await this.submitAmount(keys);
  }

  /** Types `keys` on the open retail Add sale screen, and saves. */
  async submitAmount(keys: string): Promise<void> {
    await this.app.pressKeys(keys);
    await this.app.pressButton('Save sale');
  }

  /** Selects a customer in the open picker. */
  async selectCustomer(name: string): Promise<void> {
    await this.app.getRow(name, this.app.getDialog(/^Choose a/)).click();
    await this.waitForSheetsToClose();
  }

  /** Taps a quick item or a service. */
  async addItem(name: string): Promise<void> {
    await this.app.getRow(name).first().click();
  }

  async addGoods(name: string, quantity: string): Promise<void> {
    await this.app.pressButton('Add goods');
    await this.app.getRow(name, this.app.getDialog('Add goods')).click();
    await this.app.getField('Quantity').fill(quantity);
    await this.closeSheet('Add');
  }

  async enterPartPayment(buttonLabel: string, method: MethodLabel, amount: string): Promise<void> {
    await this.app.pressButton(buttonLabel);
    await this.app.getField(method).fill(amount);
    await this.closeSheet();
  }

  /** Opens the row or tile that has `label`, and types `keys` in its sheet. */
  async enterAmount(label: string, keys: string): Promise<void> {
    await this.app.getRow(label).click();
    await this.app.pressKeys(keys, this.app.page.getByRole('dialog'));
    await this.closeSheet();
  }

  async closeSheet(buttonLabel = 'Done'): Promise<void> {
    await this.app.pressButton(buttonLabel);
    await this.waitForSheetsToClose();
  }

  private async waitForSheetsToClose(): Promise<void> {
    await expect(this.app.page.getByRole('dialog')).toHaveCount(0);
  }
}
