import { mapValues } from 'es-toolkit';
import { object, type ObjectSchema, string, type StringSchema } from 'yup';

import { maskAmount } from '@/components/forms/masks';
import { amountRule, createOptionalTextRule } from '@/components/forms/rules';
import type { FieldValues } from '@/db/repositories/receipts';
import { toLocalDate } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { formatAmountInput, parseAmount } from '@/domain/money';
import { type FieldName, getField } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';
import { i18n } from '@/locales';

export type FieldTexts = Record<FieldName, string>;

const anyTextRule = string().trim().defined();

const RULES: Record<FieldName, StringSchema<string>> = {
  amount: amountRule,
  date: anyTextRule,
  time: anyTextRule.matches(/^(([01]\d|2[0-3]):[0-5]\d)?$/, i18n.t('receipts:field.timeFormat')),
  reference: createOptionalTextRule(MAX_LENGTH.reference),
  sender: createOptionalTextRule(MAX_LENGTH.name),
  payeeAccountEnding: anyTextRule.matches(/^(\d{2,4})?$/, i18n.t('receipts:field.endingFormat')),
  payeeName: createOptionalTextRule(MAX_LENGTH.name),
};

/** Validates only the fields in `names`, which are the ones on screen. */
export function createFieldSchema(names: FieldName[]): ObjectSchema<FieldTexts> {
  return object(mapValues(RULES, (rule, name) => (names.includes(name) ? rule : anyTextRule)));
}

export function toFieldTexts(receipt: Receipt): FieldTexts {
  const texts = mapValues(RULES, (_, name) => getField(receipt, name).value ?? '');
  return {
    ...texts,
    amount: texts.amount && maskAmount(formatAmountInput(Number(texts.amount))),
    date: texts.date || toLocalDate(receipt.createdAt),
  };
}

export function toFieldValues(texts: FieldTexts, names: FieldName[]): FieldValues {
  const values = { ...texts, amount: String(parseAmount(texts.amount)) };
  return Object.fromEntries(names.map((name) => [name, values[name] || null]));
}
