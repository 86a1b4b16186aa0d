import { readLatestCode } from '@dev/mailbox';

import { SetupPage } from './pages/setup-page';
import { expect, test } from './support/fixtures';

test(
  'a new owner sets up a shop and sees the empty dashboard',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    const setup = new SetupPage(app);
    await page.goto('/');
    await app.pressButton('Set up my shop');
    await setup.createAccount();
    await setup.submitNames('Karma General Shop', 'Karma Dorji');
    await setup.submitType('Retail shop');
    await setup.submitOpeningCash('1000');
    await setup.choosePin('2580');

    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,000.00');
    await expect(app.getFigure("Today's revenue")).toContainText('Nu 0.00');
    await expect(app.getText('No entries today – add your first sale.')).toBeVisible();
  },
);

test('an e-mail that has an account cannot sign up again', async ({ app, page, shop }) => {
  await page.goto('/sign-up');
  await new SetupPage(app).createAccount(shop.email);

  await expect(page.getByRole('alert')).toContainText('This e-mail already has an account.');
});

test('a wrong password is refused with a message', async ({ app, page, shop }) => {
  await page.goto('/sign-in');
  await app.submitPassword({ email: shop.email, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toContainText('The e-mail or password is wrong.');
});

test('an unreachable server is reported at sign-in', async ({ app, page, shop }) => {
  await page.route('**/auth/login', (route) => route.abort());
  await page.goto('/sign-in');
  await app.submitPassword(shop);

  await expect(page.getByRole('alert')).toContainText('Cannot reach Tsideb.');
});

test.describe('with a one-time code', () => {
  test.beforeEach(async ({ app, page, shop }) => {
    await page.goto('/sign-in');
    await app.selectOption('E-mail code');
    await app.getField('E-mail').fill(shop.email);
    await app.pressButton('Send me a code');
  });

  test('the e-mailed code signs the owner in', async ({ app, shop }) => {
    await app.getField('6-digit code').fill(await readLatestCode(shop.email));
    await app.pressButton('Sign in');
    await app.enterPin(shop.owner.pin);

    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,000.00');
  });

  test('a wrong code is refused with a message', async ({ app, page, shop }) => {
    const wrongCode = (await readLatestCode(shop.email)) === '000000' ? '111111' : '000000';
    await app.getField('6-digit code').fill(wrongCode);
    await app.pressButton('Sign in');

    await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
  });
});

test('owner sign-in from the lock screen replaces a forgotten PIN', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Lock');
  await app.pressButton('Owner sign-in');
  await app.submitPassword(shop);
  await new SetupPage(app).choosePin('778899');
  await expect(app.getFigure('Cash on hand')).toBeVisible();

  await app.restartAt('/more', { name: shop.owner.name, pin: '778899' });

  await expect(app.getButton('Lock or switch user')).toBeVisible();
});
