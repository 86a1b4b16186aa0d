import type { BusinessType, Customer, PaymentMethod, Settings } from '@/domain/records';

/** Both bounds are inclusive. */
interface IntegerRange {
  min: number;
  max: number;
}

interface ItemDefinition {
  name: string;
  price: number;
  unit: string | null;
  category: string;
  /** The numbers of units that a customer may buy; 1 by default. */
  quantities?: number[];
}

/** An age counts the days before the date on which the shop was first seeded. */
export interface CustomerDefinition extends Partial<Customer> {
  name: string;
  /** Makes this a regular customer, who keeps buying on credit and repays at this interval. */
  repaymentIntervalDays?: number;
  /** The ages of credit sales that are never repaid. */
  unpaidSaleAges?: number[];
  advance?: { amount: number; age: number; note: string };
}

export interface RecurringExpense {
  category: string;
  note: string;
  amount: number | IntegerRange;
  intervalDays: number;
  /** The age of one occurrence, which fixes the phase of the interval. */
  age: number;
  /** A supplier's bill opens a payable, which is paid on its due date. */
  payment: 'cash' | 'bank' | { supplierName: string; termDays: number };
}

export interface OpenPayableDefinition {
  supplierName: string;
  category: string;
  note: string;
  amount: number;
  paidAmount?: number;
  age: number;
  termDays: number;
}

export interface ShopDefinition {
  type: BusinessType;
  /** Also the amount that a bank deposit leaves in the shop. */
  openingCash: number;
  contact: Pick<Settings, 'phone' | 'address'>;
  catalog: ItemDefinition[];
  customers: CustomerDefinition[];
  dailySaleCount: IntegerRange;
  lineItemCount: IntegerRange;
  methodWeights: { value: PaymentMethod; weight: number }[];
  /** A sale's total is rounded down to a multiple of this amount, and the difference is its discount. */
  roundingUnit: number;
  recurringExpenses: RecurringExpense[];
  openPayables: OpenPayableDefinition[];
}
