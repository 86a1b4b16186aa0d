import { type InferType, object, string } from 'yup';

import { formatOptionalAmount } from '@/components/forms/optional-amount';
import { createOptionalTextRule, createRequiredTextRule, optionalAmountRule } from '@/components/forms/rules';
import { MAX_LENGTH } from '@/domain/limits';
import { formatQuantity, parseQuantity } from '@/domain/line-items';
import { parseAmount } from '@/domain/money';
import type { SaleLine } from '@/domain/sale-lines';
import { i18n } from '@/locales';

export const lineSchema = object({
  name: createRequiredTextRule(MAX_LENGTH.name),
  quantity: string()
    .defined()
    .test('quantity', i18n.t('sales:line.quantityInvalid'), (text) => parseQuantity(text) !== null),
  unit: createOptionalTextRule(MAX_LENGTH.unit),
  /** A typed 0 is valid, for goods that are given free. */
  unitPrice: optionalAmountRule.required(i18n.t('validation.required')),
});

type LineValues = InferType<typeof lineSchema>;

export function formatLineValues({ name, quantity, unit, unitPrice }: SaleLine): LineValues {
  return {
    name,
    quantity: formatQuantity(quantity),
    unit: unit ?? '',
    unitPrice: formatOptionalAmount(unitPrice),
  };
}

/** A number that does not parse counts as 0, so that the amount can be shown while it is typed. */
export function applyLineValues(line: SaleLine, values: Partial<LineValues>): SaleLine {
  const { name = '', quantity = '', unit, unitPrice = '' } = values;
  return {
    ...line,
    name,
    quantity: parseQuantity(quantity) ?? 0,
    unit: unit || null,
    unitPrice: parseAmount(unitPrice) ?? 0,
  };
}
