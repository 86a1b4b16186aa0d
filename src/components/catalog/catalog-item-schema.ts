import { type InferType, object, string } from 'yup';

import { formatOptionalAmount } from '@/components/forms/optional-amount';
import { createOptionalTextRule, createRequiredTextRule, optionalAmountRule } from '@/components/forms/rules';
import type { CatalogItemFields } from '@/db/repositories/catalog';
import { MAX_LENGTH } from '@/domain/limits';
import { parseAmount } from '@/domain/money';
import type { CatalogItem } from '@/domain/records';

export const catalogItemSchema = object({
  name: createRequiredTextRule(MAX_LENGTH.name),
  price: optionalAmountRule,
  unit: createOptionalTextRule(MAX_LENGTH.unit),
  category: string().defined(),
});

export type CatalogItemValues = InferType<typeof catalogItemSchema>;

export function formatItemValues(item: CatalogItem | null, defaultCategory = ''): CatalogItemValues {
  if (item === null) return { name: '', price: '', unit: '', category: defaultCategory };
  return {
    name: item.name,
    price: formatOptionalAmount(item.price),
    unit: item.unit ?? '',
    category: item.category ?? '',
  };
}

export function parseItemValues({ name, price, unit, category }: CatalogItemValues): CatalogItemFields {
  return {
    name,
    price: parseAmount(price) ?? 0,
    unit: unit || null,
    category: category || null,
    archived: false,
  };
}
