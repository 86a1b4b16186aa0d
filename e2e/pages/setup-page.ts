import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '@dev/test-logins';

import type { App } from '../support/app';

export class SetupPage {
  constructor(private readonly app: App) {}

  async createAccount(email = `owner-${randomUUID()}@example.com`): Promise<void> {
    await this.app.getField('E-mail').fill(email);
    await this.app.getField('Password').fill(TEST_PASSWORD);
    await this.app.pressButton('Create account');
  }

  async submitNames(businessName: string, ownerName: string): Promise<void> {
    await this.app.getField('Business name').fill(businessName);
    await this.app.getField('Your name').fill(ownerName);
    await this.app.pressButton('Continue');
  }

  async submitType(name: string): Promise<void> {
    await this.app.selectOption(new RegExp(`^${name}`));
    await this.app.pressButton('Continue');
  }

  async submitOpeningCash(amount: string): Promise<void> {
    await this.app.getField('Opening cash').fill(amount);
    await this.app.pressButton('Continue');
  }

  async choosePin(pin: string, repeatedPin = pin): Promise<void> {
    await this.app.enterPin(pin);
    await this.app.enterPin(repeatedPin);
  }
}
