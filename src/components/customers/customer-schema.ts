import { boolean, type InferType, object, string } from 'yup';

import { maskAmount } from '@/components/forms/masks';
import {
  createOptionalTextRule,
  createRequiredTextRule,
  optionalAmountRule,
  optionalPhoneRule,
} from '@/components/forms/rules';
import type { NewCustomer } from '@/db/repositories/customers';
import { MAX_LENGTH } from '@/domain/limits';
import { formatAmountInput, parseAmount } from '@/domain/money';
import { formatPhone, parseBhutanPhone } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { i18n } from '@/locales';

const MAX_PAYMENT_TERM_DAYS = 3650;

export const customerSchema = object({
  name: createRequiredTextRule(MAX_LENGTH.name),
  phone: optionalPhoneRule,
  note: createOptionalTextRule(MAX_LENGTH.note),
  openingAmount: optionalAmountRule,
  isOpeningAdvance: boolean().defined(),
  creditLimit: optionalAmountRule,
  paymentTermDays: string()
    .trim()
    .defined()
    .test(
      'dayCount',
      i18n.t('customers:form.termsInvalid', { max: MAX_PAYMENT_TERM_DAYS }),
      (text) => /^\d*$/.test(text) && Number(text) <= MAX_PAYMENT_TERM_DAYS,
    ),
});

export type CustomerValues = InferType<typeof customerSchema>;

export const EMPTY_CUSTOMER_VALUES: CustomerValues = {
  name: '',
  phone: '',
  note: '',
  openingAmount: '',
  isOpeningAdvance: false,
  creditLimit: '',
  paymentTermDays: '',
};

function toAmountText(amount: number | null): string {
  return amount === null ? '' : maskAmount(formatAmountInput(amount));
}

export function toCustomerValues(customer: Customer): CustomerValues {
  return {
    name: customer.name,
    phone: customer.phoneE164 === null ? '' : formatPhone(customer.phoneE164),
    note: customer.note ?? '',
    openingAmount: toAmountText(customer.openingBalance || null),
    isOpeningAdvance: customer.openingBalance < 0,
    creditLimit: toAmountText(customer.creditLimit),
    paymentTermDays: String(customer.paymentTermDays ?? ''),
  };
}

export function parseCustomerValues(values: CustomerValues): NewCustomer {
  const openingAmount = parseAmount(values.openingAmount) ?? 0;
  return {
    name: values.name,
    phoneE164: parseBhutanPhone(values.phone),
    note: values.note || null,
    openingBalance: values.isOpeningAdvance ? -openingAmount : openingAmount,
    creditLimit: parseAmount(values.creditLimit),
    paymentTermDays: values.paymentTermDays === '' ? null : Number(values.paymentTermDays),
  };
}
