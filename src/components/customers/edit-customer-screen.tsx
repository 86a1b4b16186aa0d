import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { editCustomer } from '@/db/repositories/customers';
import type { Customer } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { ContactFields } from './contact-fields';
import { CreditFields } from './credit-fields';
import { CustomerLoader } from './customer-loader';
import {
  customerSchema,
  type CustomerValues,
  parseCustomerValues,
  toCustomerValues,
} from './customer-schema';

function EditCustomerForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('customers');
  const { terms, isOwner } = useShop();
  // Untouched fields follow the record, so that saving does not undo an edit from another device.
  const form = useForm({
    resolver: yupResolver(customerSchema),
    values: toCustomerValues(customer),
    resetOptions: { keepDirtyValues: true },
  });
  const markSaved = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const saveCustomer = useLocalMutation(
    (context, values: CustomerValues) => editCustomer(context, customer.id, parseCustomerValues(values)),
    () => {
      markSaved();
      goBack();
      showToast(t('form.edited'));
    },
  );

  return (
    <Page
      title={t('menu.edit')}
      footer={<Button size="large" label={t('form.save', terms)} onPress={form.handleSubmit(saveCustomer)} />}
    >
      <ContactFields form={form} />
      {isOwner && <CreditFields control={form.control} />}
    </Page>
  );
}

export function EditCustomerScreen(): ReactNode {
  return <CustomerLoader>{(account) => <EditCustomerForm customer={account} />}</CustomerLoader>;
}
