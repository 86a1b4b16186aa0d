import { sortBy } from 'es-toolkit';

import { BUSINESS_PROFILES } from '@/constants/business-types';
import { moveToDate } from '@/domain/dates';
import { getDefaultDueDate } from '@/domain/open-debts';
import type { Transaction } from '@/domain/records';
import { allocatePayments, findSaleError, formatBillNumber, type SaleDraft } from '@/domain/sale-draft';
import { toLineItem } from '@/domain/sale-lines';

import type { ReadContext, WriteContext } from '../context';
import { getRecord } from '../record-store';
import { getCustomerBalance } from './balances';
import { getDeviceState, updateDeviceState } from './device-state';
import { getShop } from './shop';
import { createTransaction } from './transactions';

/** Each device has its own series, so bills written offline never share a number. */
export function getNextBillNumber({ database }: ReadContext): string {
  const { deviceId, lastBillSequence } = getDeviceState(database);
  if (deviceId === null) throw new Error('deviceState.deviceId must not be null');
  return formatBillNumber(getRecord(database, 'device', deviceId).billSeries, lastBillSequence + 1);
}

function allocateBillNumber(context: WriteContext): string {
  const { database } = context;
  const billNumber = getNextBillNumber(context);
  updateDeviceState(database, { lastBillSequence: getDeviceState(database).lastBillSequence + 1 });
  return billNumber;
}

/**
 * Saves one transaction for each payment method, and returns them. The first one holds the items and the
 * discount; it is the credit part if there is one, so that the customer's ledger names the goods.
 */
export function createSale(context: WriteContext, draft: SaleDraft): Transaction[] {
  const errorCode = findSaleError(draft);
  if (errorCode !== null) throw new RangeError(`draft is invalid: ${errorCode}`);

  const { features } = BUSINESS_PROFILES[getShop(context.database).business.type];
  const customer =
    draft.customerId === null ? null : getRecord(context.database, 'customer', draft.customerId);
  const payments = allocatePayments(draft, customer ? getCustomerBalance(context.database, customer.id) : 0);
  const occurredAt = draft.date ? moveToDate(context.now, draft.date) : context.now;
  const termsDueDate = features.hasPaymentTerms && customer ? getDefaultDueDate(customer, occurredAt) : null;
  const firstPartFields = {
    id: context.createId(),
    items: draft.lines.map(toLineItem),
    discount: draft.discount,
  };
  const sharedFields = {
    occurredAt,
    category: draft.category,
    customerId: draft.customerId,
    servedBy: draft.servedBy,
    reference: draft.reference.trim() || null,
    note: draft.note.trim() || null,
    billNumber: features.saleDocument === 'numberedBill' ? allocateBillNumber(context) : null,
    groupId: payments.length > 1 ? firstPartFields.id : null,
  };

  return sortBy(payments, [({ method }) => method !== 'credit']).map((payment, index) =>
    createTransaction(context, {
      kind: 'sale',
      ...payment,
      ...sharedFields,
      ...(index === 0 && firstPartFields),
      dueDate: payment.method === 'credit' ? (draft.dueDate ?? termsDueDate) : null,
    }),
  );
}
