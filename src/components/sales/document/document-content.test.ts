import { invariant } from 'es-toolkit';

import { findSaleDocument } from '@/db/repositories/sale-documents';
import { getShop } from '@/db/repositories/shop';
import type { BusinessType, Customer, Transaction } from '@/domain/records';
import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, NOW } from '@dev/testing/test-shop';

import { renderBillPage } from './bill-page';
import { buildDocumentContent, type DocumentContent } from './document-content';

let device: TestDevice;

function buildContent(
  type: BusinessType,
  saleFields: Partial<Transaction>,
  customerFields: Partial<Customer> = {},
) {
  const customer = buildCustomer(customerFields);
  const sale = buildTransaction({ customerId: customer.id, occurredAt: NOW, ...saleFields });
  device.seed('business', [{ ...DEVICE_LINK.business, type }]);
  device.seed('customer', [customer]);
  device.seed('transaction', [sale]);
  const document = device.owner.read(findSaleDocument, sale.id);
  invariant(document, 'document must not be null');
  return buildDocumentContent(document, getShop(device.database));
}

function mapAmountsByLabel({ amountGroups }: DocumentContent) {
  return Object.fromEntries(amountGroups.flat().map(({ label, amount }) => [label, amount]));
}

beforeEach(async () => {
  device = await createTestDevice();
});

test("a paid sale slip omits the customer's balance", () => {
  const content = buildContent('retail', {}, { openingBalance: 900_00 });

  expect(mapAmountsByLabel(content)).toEqual({ Total: 500_00, 'Paid in cash': 500_00 });
});

test('a service slip shows the advance that was used and what is left of it', () => {
  const content = buildContent('service', { kind: 'credit_sale' }, { openingBalance: -800_00 });

  expect(mapAmountsByLabel(content)).toEqual({
    Total: 500_00,
    'Paid from advance': 500_00,
    'Amount due': 0,
    'Previous advance': 800_00,
    'Advance left': 300_00,
  });
});

test('an amount charged beside the items has its own row', () => {
  const content = buildContent('retail', { items: [buildLineItem({ unitPrice: 400_00 })], discount: 20_00 });

  expect(mapAmountsByLabel(content)).toMatchObject({
    Subtotal: 400_00,
    'Other amount': 120_00,
    Discount: -20_00,
    Total: 500_00,
  });
});

test('a numbered bill stays a bill in a shop of another type', () => {
  expect(buildContent('retail', { billNumber: 'A-0007' }).title).toBe('Bill A-0007');
});

test('a voided bill asks for no payment', () => {
  const content = buildContent('wholesale', { kind: 'credit_sale', voided: true });

  expect(mapAmountsByLabel(content)).toEqual({ Total: 500_00 });
  expect(content).toMatchObject({
    voidNotice: 'Cancelled. Nothing is owed for this.',
    showsPaymentDetails: false,
  });
});

test('the PDF escapes the names of the buyer and the goods', () => {
  const content = buildContent(
    'wholesale',
    { items: [buildLineItem({ name: '<i>Tea' })] },
    { name: '<b>& Sons' },
  );

  const page = renderBillPage(content, getShop(device.database));

  expect(page).toContain('&lt;b&gt;&amp; Sons');
  expect(page).toContain('&lt;i&gt;Tea');
});

test('the PDF contains no private note', () => {
  const content = buildContent('wholesale', { note: 'Slow payer' }, { note: 'Slow payer' });

  expect(renderBillPage(content, getShop(device.database))).not.toContain('Slow payer');
});
