import { expect, type Locator, type Page } from '@playwright/test';

import type { MemberLogin, ShopLogin } from '@dev/test-logins';

const KEY_LABELS: Record<string, string> = { '.': 'Decimal point', '+': 'Plus', '×': 'Times' };

/** The controls that every screen shares. Role queries skip the screens that are mounted beneath the top one. */
export class App {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  /** Finds a tappable row by a part of its text. */
  getRow(text: string | RegExp, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button').filter({ hasText: text });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Finds a labelled amount or detail line. */
  getFigure(label: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('group', { name: label, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getSection(title: string | RegExp): Locator {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  /** Finds one of the app's sheets, or a stand-in for a system dialog such as "Share sheet". */
  getDialog(title: string | RegExp): Locator {
    return this.page.getByRole('dialog', { name: title, exact: true });
  }

  async pressButton(name: string | RegExp, scope?: Locator): Promise<void> {
    await this.getButton(name, scope).click();
  }

  async selectOption(name: string | RegExp, scope: Page | Locator = this.page): Promise<void> {
    await scope.getByRole('radio', { name, exact: true }).click();
  }

  async selectDate(fieldLabel: string, date: string): Promise<void> {
    await this.pressButton(new RegExp(`^${fieldLabel}(:|$)`));
    const picker = this.getDialog('Date picker');
    await picker.getByLabel(fieldLabel).fill(date);
    await this.pressButton('OK', picker);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async openMenuItem(title: string): Promise<void> {
    await this.openTab('More');
    await this.pressButton(new RegExp(`^${title} `));
  }

  /** Types on the amount keypad or a PIN pad: "3×45+120". */
  async pressKeys(keys: string, scope?: Locator): Promise<void> {
    for (const key of keys) await this.pressButton(KEY_LABELS[key] ?? key, scope);
  }

  async enterPin(pin: string, scope?: Locator): Promise<void> {
    await this.pressKeys(pin, scope);
    await this.pressButton('Confirm PIN', scope);
  }

  async submitPassword({ email, password }: Pick<ShopLogin, 'email' | 'password'>): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  /** Links this browser context as a new device, and ends on the owner's dashboard. */
  async signIn(login: Omit<ShopLogin, 'staff'>): Promise<void> {
    await this.page.goto('/sign-in');
    await this.submitPassword(login);
    await this.enterPin(login.owner.pin);
    await expect(this.getFigure("Today's revenue")).toBeVisible();
  }

  async unlock({ name, pin }: MemberLogin): Promise<void> {
    const lockScreen = this.getDialog('PIN lock');
    // This selects the member; with a single member it taps the heading, which does nothing.
    await lockScreen.getByText(name, { exact: true }).click();
    await this.enterPin(pin, lockScreen);
    await expect(lockScreen).toBeHidden();
  }

  async switchMember(member: MemberLogin): Promise<void> {
    await this.openTab('Home');
    await this.pressButton('Lock');
    await this.unlock(member);
  }

  /** Restarts the app on a deep link. */
  async restartAt(path: string, member: MemberLogin): Promise<void> {
    await this.page.goto(path);
    await this.unlock(member);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
