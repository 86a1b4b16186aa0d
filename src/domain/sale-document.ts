import { sumBy } from 'es-toolkit';

import { getBalanceEffect } from './effects';
import { sumLineItems } from './line-items';
import type { LineItem, Transaction } from './records';
import { computeAdvanceUsed, type Payment, sumByMethod } from './sale-draft';

/** The figures of a slip or bill. Always `subtotal - discount + adjustment = total`. */
export interface SaleFigures {
  items: LineItem[];
  subtotal: number;
  discount: number;
  /** Positive for an amount charged beside the items; negative after a part was lowered or voided. */
  adjustment: number;
  total: number;
  /** Empty for a voided sale. */
  payments: Payment[];
  advanceUsed: number;
  amountDue: number;
  previousBalance: number;
  newBalance: number;
}

/** Returns the part whose date, customer and due date stand for the sale. It is voided only if all are. */
export function getLeadPart<Part extends Transaction>(firstPart: Part, parts: Part[]): Part {
  const activeParts = parts.filter((part) => !part.voided);
  return activeParts.find((part) => part.method === 'credit') ?? activeParts[0] ?? firstPart;
}

/** `previousBalance` is that of the customer of `leadPart` just before the sale. */
export function computeSaleFigures(
  parts: Transaction[],
  leadPart: Transaction,
  previousBalance: number,
): SaleFigures {
  const activeParts = parts.filter((part) => !part.voided);
  const items = parts.flatMap((part) => part.items);
  const discount = sumBy(parts, (part) => part.discount);
  const total = sumBy(leadPart.voided ? parts : activeParts, (part) => part.amount);
  const subtotal = items.length > 0 ? sumLineItems(items) : total + discount;
  const balanceChange = sumBy(parts, (part) =>
    part.customerId === leadPart.customerId ? getBalanceEffect(part) : 0,
  );
  const advanceUsed = computeAdvanceUsed(balanceChange, previousBalance);
  return {
    items,
    subtotal,
    discount,
    adjustment: total - (subtotal - discount),
    total,
    payments: activeParts.map(({ method, amount }) => ({ method, amount })),
    advanceUsed,
    amountDue: sumByMethod(activeParts, 'credit') - advanceUsed,
    previousBalance,
    newBalance: previousBalance + balanceChange,
  };
}
