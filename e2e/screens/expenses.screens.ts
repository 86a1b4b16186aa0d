import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('add expense', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Add expense');
  await app.pressButton('Save expense');
  await captureScreen(app, 'expense-zero');
  await app.pressKeys('3×45+120');
  await app.selectOption('Credit');
  await captureScreen(app, 'expense-calculation');
  await app.pressButton('Back');
  await captureScreen(app, 'expense-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Save expense');
  await captureScreen(app, 'expense-supplier');
  await app.getField('Supplier').fill('Norbu Wholesale');
  await app.pressButton('Save expense', app.getDialog('Who is owed?'));
  await expect(app.getFigure("Today's expenses")).toContainText('Nu 255.00');
  await captureScreen(app, 'expense-saved');
});
