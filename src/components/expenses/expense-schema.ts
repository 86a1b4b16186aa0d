import { type InferType, object, string } from 'yup';

import { createOptionalTextRule, createRequiredTextRule } from '@/components/forms/rules';
import { MAX_LENGTH } from '@/domain/limits';
import { PAYMENT_METHODS } from '@/domain/records';

export const expenseSchema = object({
  method: string().oneOf(PAYMENT_METHODS).defined(),
  category: string().defined(),
  supplierName: string()
    .defined()
    .when('method', { is: 'credit', then: () => createRequiredTextRule(MAX_LENGTH.name) }),
  dueDate: string().defined(),
  note: createOptionalTextRule(MAX_LENGTH.note),
  reference: createOptionalTextRule(MAX_LENGTH.reference),
  /** Null stands for the moment of saving, so that a form left open past midnight is not backdated. */
  date: string().nullable().defined(),
});

export type ExpenseValues = InferType<typeof expenseSchema>;
