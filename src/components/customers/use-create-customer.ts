import { compact } from 'es-toolkit';

import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { createCustomer, findLikelyDuplicate } from '@/db/repositories/customers';
import type { Customer } from '@/domain/records';
import { requestConfirmation } from '@/feedback/prompts';
import { DOUBLE_TAP_WINDOW_MS, useLocalMutation } from '@/hooks/use-local-mutation';
import { useReadContext } from '@/hooks/use-local-query';
import { i18n } from '@/locales';

import { describeBalance, describeCustomer } from './customer-labels';
import { type CustomerValues, parseCustomerValues } from './customer-schema';

function confirmDuplicate(duplicate: CustomerAccount): Promise<boolean> {
  const details = compact([describeCustomer(duplicate), describeBalance(duplicate.balance)]);
  return requestConfirmation({
    title: i18n.t('customers:duplicate.title'),
    message: i18n.t('customers:duplicate.message', { name: duplicate.name, details: details.join(' · ') }),
    confirmLabel: i18n.t('customers:duplicate.confirm'),
  });
}

/** Returns a function that saves a new customer, after a confirmation when a likely duplicate exists. */
export function useCreateCustomer(
  onSaved: (customer: Customer) => void,
): (values: CustomerValues) => Promise<void> {
  const getContext = useReadContext();
  const saveCustomer = useLocalMutation(createCustomer, onSaved);
  return async (values) => {
    const fields = parseCustomerValues(values);
    const context = getContext();
    const duplicate = findLikelyDuplicate(context, fields);
    // The second of a double tap finds the customer that the first one saved.
    const isDoubleTap =
      duplicate?.name === fields.name && Math.abs(context.now - duplicate.createdAt) < DOUBLE_TAP_WINDOW_MS;
    if (isDoubleTap) return;
    if (duplicate === null || (await confirmDuplicate(duplicate))) saveCustomer(fields);
  };
}
