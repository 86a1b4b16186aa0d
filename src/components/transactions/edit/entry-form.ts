import { sum } from 'es-toolkit';
import { array, type InferType, object, string } from 'yup';

import { formatOptionalAmount } from '@/components/forms/optional-amount';
import { amountRule, createOptionalTextRule, optionalAmountRule } from '@/components/forms/rules';
import { lineSchema } from '@/components/sales/sheets/line-schema';
import type { EntryCorrection } from '@/db/repositories/entry-corrections';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { toLocalDate } from '@/domain/dates';
import { computeUnitemizedAmount, requiresCustomer } from '@/domain/entry-correction';
import { MAX_LENGTH } from '@/domain/limits';
import { computeLineAmount, formatQuantity, parseQuantity, sumLineItems } from '@/domain/line-items';
import { MAX_AMOUNT, parseAmount } from '@/domain/money';
import { type LineItem, PAYMENT_METHODS, type PaymentMethod } from '@/domain/records';

const nullableTextRule = string().nullable().defined();

const itemSchema = lineSchema
  .pick(['quantity'])
  .shape({ name: string().defined(), unit: nullableTextRule, unitPrice: optionalAmountRule });

export const entrySchema = object({
  items: array(itemSchema).defined(),
  unitemizedAmount: optionalAmountRule,
  discount: optionalAmountRule,
  /** The parts whose amount is typed. With items, the edited part is not one: it pays the remainder. */
  typedParts: array(object({ partId: string().defined(), amount: amountRule })).defined(),
  method: string().oneOf(PAYMENT_METHODS).defined(),
  category: string().defined(),
  customerId: nullableTextRule,
  servedBy: nullableTextRule,
  date: string().defined(),
  dueDate: nullableTextRule,
  reference: createOptionalTextRule(MAX_LENGTH.reference),
  note: createOptionalTextRule(MAX_LENGTH.note),
});

export type EntryValues = InferType<typeof entrySchema>;
type PricingValues = Pick<EntryValues, 'items' | 'unitemizedAmount' | 'discount' | 'typedParts'>;

const parseOrZero = (text: string): number => parseAmount(text) ?? 0;

export function hasItems({ firstPart }: EntryDetails): boolean {
  return firstPart.items.length > 0;
}

/** The customer is shared, so any part can require it. `method` is the edited part's. */
export function isCustomerRequired({ entry, parts }: EntryDetails, method: PaymentMethod): boolean {
  return parts.some((part) => requiresCustomer(part.id === entry.id ? { ...part, method } : part));
}

export function toEntryValues(details: EntryDetails): EntryValues {
  const { entry, firstPart, parts } = details;
  const { method, category, customerId, servedBy, dueDate } = entry;
  // Edits of two parts on two devices can leave the total below the items. That shortfall becomes discount.
  const unitemizedAmount = hasItems(details) ? computeUnitemizedAmount(parts) : 0;
  return {
    items: firstPart.items.map(({ name, unit, quantity, unitPrice }) => ({
      name,
      unit,
      quantity: formatQuantity(quantity),
      unitPrice: formatOptionalAmount(unitPrice),
    })),
    unitemizedAmount: formatOptionalAmount(Math.max(0, unitemizedAmount)),
    discount: formatOptionalAmount(firstPart.discount + Math.max(0, -unitemizedAmount)),
    typedParts: parts
      .filter((part) => part.id !== entry.id || !hasItems(details))
      .map((part) => ({ partId: part.id, amount: formatOptionalAmount(part.amount) })),
    method,
    category,
    customerId,
    servedBy,
    dueDate,
    date: toLocalDate(entry.occurredAt),
    reference: entry.reference ?? '',
    note: entry.note ?? '',
  };
}

/** Text that is not yet valid counts as 0, so that totals can follow the typing. */
export function parseItem({ name, unit, ...texts }: EntryValues['items'][number]): LineItem {
  const quantity = parseQuantity(texts.quantity) ?? 0;
  const unitPrice = Math.min(parseOrZero(texts.unitPrice), MAX_AMOUNT);
  return { name, quantity, unit, unitPrice, amount: computeLineAmount(quantity, unitPrice) };
}

export function computeItemizedTotal({ items, unitemizedAmount, discount }: PricingValues): number {
  return sumLineItems(items.map(parseItem)) + parseOrZero(unitemizedAmount) - parseOrZero(discount);
}

export function computeItemizedRemainder(values: PricingValues): number {
  return computeItemizedTotal(values) - sum(values.typedParts.map((part) => parseOrZero(part.amount)));
}

export function toEntryCorrection(details: EntryDetails, values: EntryValues): EntryCorrection {
  const { id } = details.entry;
  const { method, category, customerId, servedBy, date, dueDate, reference, note } = values;
  return {
    id,
    date,
    part: {
      method,
      dueDate: method === 'credit' ? dueDate : null,
      reference: reference || null,
      note: note || null,
    },
    shared: { category, customerId, servedBy },
    contents: { items: values.items.map(parseItem), discount: parseOrZero(values.discount) },
    amountsByPartId: {
      ...Object.fromEntries(values.typedParts.map(({ partId, amount }) => [partId, parseOrZero(amount)])),
      ...(hasItems(details) && { [id]: computeItemizedRemainder(values) }),
    },
  };
}
