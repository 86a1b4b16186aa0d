/** The `details` of each kind of review item. A parser returns null when they have another shape. */
import { array, type InferType, number, object, type Schema, string } from 'yup';

import { computeLineAmount, QUANTITY_SCALE, sumLineItems } from './line-items';
import { FIELD_NAMES } from './receipts/fields';
import { PAYMENT_METHODS, type ReviewItem, type Transaction } from './records';

const creditLimitSchema = object({ limit: number().required(), balance: number().required() });

const fieldOverrideSchema = object({
  field: string().oneOf(FIELD_NAMES).required(),
  extractedValue: string().defined(),
  correctedValue: string().nullable().defined(),
});

const tillItemSchema = object({
  name: string().required(),
  quantity: number().required(),
  unit: string().nullable().defined(),
  unitPrice: number().required(),
});

const tillSaleSchema = object({
  amount: number().required(),
  method: string().oneOf(PAYMENT_METHODS).required(),
  items: array(tillItemSchema).required(),
  occurredAt: string().required(),
});

function parseDetails<Details>(schema: Schema<Details>, { details }: ReviewItem): Details | null {
  return schema.isValidSync(details) ? schema.validateSync(details) : null;
}

export function parseCreditLimitDetails(item: ReviewItem): InferType<typeof creditLimitSchema> | null {
  return parseDetails(creditLimitSchema, item);
}

export function parseFieldOverride(item: ReviewItem): InferType<typeof fieldOverrideSchema> | null {
  return parseDetails(fieldOverrideSchema, item);
}

/** Returns the till's repeated message as the fields of a transaction. */
export function parseRepeatedTillSale(
  item: ReviewItem,
): Pick<Transaction, 'amount' | 'method' | 'items' | 'discount' | 'occurredAt'> | null {
  const sale = parseDetails(tillSaleSchema, item);
  if (sale === null) return null;
  const items = sale.items.map((tillItem) => {
    const quantity = Math.round(tillItem.quantity * QUANTITY_SCALE);
    return { ...tillItem, quantity, amount: computeLineAmount(quantity, tillItem.unitPrice) };
  });
  return {
    amount: sale.amount,
    method: sale.method,
    items,
    discount: Math.max(0, sumLineItems(items) - sale.amount),
    occurredAt: Math.min(Date.parse(sale.occurredAt), item.createdAt),
  };
}
