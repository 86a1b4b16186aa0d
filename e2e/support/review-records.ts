import { buildCustomer, buildReviewItem, buildTransaction } from '@dev/factories';
import { linkShop, type ShopClient } from '@dev/seed/shop-client';

/** Pushes a sale of Nu 500 and an expense of Nu 200 from a revoked device, so that the server holds both. */
export async function pushHeldRecords(shop: ShopClient): Promise<void> {
  const revokedDevice = await linkShop(shop.apiUrl, shop, { label: 'Old phone', kind: 'phone' });
  await shop.revokeDevice(revokedDevice.deviceId);
  await revokedDevice.pushRecords('transaction', [
    buildTransaction(revokedDevice.author),
    buildTransaction({ ...revokedDevice.author, kind: 'expense', amount: 200_00 }),
  ]);
}

/** Pushes the customer Karma Wangmo, and a till sale of Nu 500 on credit that has no customer yet. */
export async function pushTillCreditSale(shop: ShopClient): Promise<void> {
  const sale = buildTransaction({ ...shop.author, kind: 'credit_sale', source: 'till', tillSaleId: 'T-1' });
  await shop.pushRecords('customer', [buildCustomer()]);
  await shop.pushRecords('transaction', [sale]);
  await shop.pushRecords('reviewItem', [buildReviewItem({ kind: 'till_credit_sale', targetId: sale.id })]);
}
