import { buildCustomer, buildReceipt, buildReviewItem, buildTransaction } from '@dev/factories';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { pushHeldRecords, pushTillCreditSale } from '../support/review-records';

test('needs review', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.openMenuItem('Needs review');
  await captureScreen(app, 'review-empty');

  const customer = buildCustomer({ name: 'Tshering Yangzom', creditLimit: 1_000_00 });
  const sale = buildTransaction({
    ...shop.author,
    kind: 'credit_sale',
    amount: 1_350_00,
    customerId: customer.id,
  });
  await shop.pushRecords('customer', [customer]);
  await shop.pushRecords('transaction', [sale]);
  await shop.pushRecords('reviewItem', [
    buildReviewItem({ targetId: sale.id, createdBy: shop.owner.id, note: 'It should be Nu 135' }),
  ]);
  await app.getSection('Mistake reported').waitFor();
  await captureScreen(app, 'review-entries');

  const receipt = buildReceipt({
    deviceId: shop.deviceId,
    checkedBy: shop.owner.id,
    extractedAmount: 750_00,
  });
  const tillSale = buildTransaction({ ...shop.author, source: 'till', tillSaleId: 'T-2' });
  await shop.pushRecords('receipt', [receipt]);
  await shop.pushRecords('transaction', [tillSale]);
  await shop.pushRecords('reviewItem', [
    buildReviewItem({
      kind: 'receipt_field_override',
      targetId: receipt.id,
      createdBy: shop.owner.id,
      details: { field: 'amount', extractedValue: '57000', correctedValue: '75000' },
    }),
    buildReviewItem({
      kind: 'till_sale_conflict',
      targetId: tillSale.id,
      details: { amount: 550_00, method: 'card', items: [], occurredAt: new Date().toISOString() },
    }),
  ]);
  await app.getSection('Till sent a sale twice').waitFor();
  await captureScreen(app, 'review-changes');

  await pushHeldRecords(shop);
  await pushTillCreditSale(shop);
  await app.getSection('Who owes this till sale?').waitFor();
  await captureScreen(app, 'review-held');
});
