/** Yup rules for inputs that several forms share. Each keeps the typed text; parse it on submit. */
import { string, type StringSchema } from 'yup';

import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { formatAmount, MAX_AMOUNT, parseAmount } from '@/domain/money';
import { parseBhutanPhone } from '@/domain/phone';
import { i18n } from '@/locales';

type TextRule = StringSchema<string>;

export function createOptionalTextRule(maxLength: number): TextRule {
  return string()
    .trim()
    .defined()
    .max(maxLength, i18n.t('validation.tooLong', { max: maxLength }));
}

export function createRequiredTextRule(maxLength: number): TextRule {
  return createOptionalTextRule(maxLength).required(i18n.t('validation.required'));
}

/** Returns the message for an amount that cannot be saved, and undefined for a valid one. */
export function getAmountError(amount: number): string | undefined {
  if (amount <= 0) return i18n.t('validation.amountRequired');
  return amount > MAX_AMOUNT
    ? i18n.t('validation.amountTooLarge', { max: formatAmount(MAX_AMOUNT) })
    : undefined;
}

function createAmountRule(isRequired: boolean): TextRule {
  return string()
    .trim()
    .defined()
    .test((text, { createError }) => {
      const amount = text === '' ? 0 : parseAmount(text);
      if (amount === 0 && !isRequired) return true;
      const message = amount === null ? i18n.t('validation.amountInvalid') : getAmountError(amount);
      return message === undefined || createError({ message });
    });
}

export const amountRule = createAmountRule(true);

/** Also accepts zero and empty text. */
export const optionalAmountRule = createAmountRule(false);

export const optionalPhoneRule = string()
  .trim()
  .defined()
  .test('phone', i18n.t('validation.phone'), (text) => text === '' || parseBhutanPhone(text) !== null);

export const emailRule = string()
  .trim()
  .required(i18n.t('validation.email'))
  .email(i18n.t('validation.email'));

export const newPasswordRule = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, i18n.t('validation.password', { min: MIN_PASSWORD_LENGTH }));
