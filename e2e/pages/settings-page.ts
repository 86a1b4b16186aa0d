import { expect } from '@playwright/test';

import type { MemberLogin } from '@dev/test-logins';

import type { App } from '../support/app';

export class SettingsPage {
  constructor(
    private readonly app: App,
    private readonly owner: MemberLogin,
  ) {}

  async submitGatePin(): Promise<void> {
    await this.app.enterPin(this.owner.pin);
    await expect(this.app.getText('Enter your owner PIN')).toBeHidden();
  }

  /** Opens Settings from any tab, and then its page with `pageTitle`. */
  async openFromMenu(pageTitle?: string): Promise<void> {
    await this.app.openMenuItem('Settings');
    await this.submitGatePin();
    if (pageTitle) await this.pressRow(pageTitle);
  }

  async pressRow(title: string): Promise<void> {
    await this.app.pressButton(new RegExp(`^${title}( |$)`));
  }

  /** Goes from one page of Settings to another. */
  async switchPage(pageTitle: string): Promise<void> {
    await this.app.pressButton('Back');
    await this.pressRow(pageTitle);
  }

  /** Leaves a page of Settings that was opened from the menu. */
  async returnHome(): Promise<void> {
    await this.app.pressButton('Back');
    await expect(this.app.getSection('People and devices')).toBeVisible();
    await this.app.pressButton('Back');
    await this.app.openTab('Home');
  }

  /** Fills the field of the open sheet, and saves. */
  async saveText(label: string, text: string): Promise<void> {
    await this.app.getField(label).fill(text);
    await this.app.pressButton('Save');
    await expect(this.app.getField(label)).toBeHidden();
  }

  async showPairingCode(): Promise<string> {
    await this.app.pressButton('Show pairing code');
    return (await this.app.getFigure('Pairing code').innerText()).replace(' ', '');
  }

  /** Picks the first sample image, which is a full-size screenshot. */
  async addQrImage(): Promise<void> {
    await this.app.pressButton("Add your bank's QR code");
    await this.app.getDialog('Photo library').locator('button[name]').first().click();
    await expect(this.app.getButton('Replace')).toBeVisible();
  }
}
