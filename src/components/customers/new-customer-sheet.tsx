import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { maskPhone } from '@/components/forms/masks';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { toPhoneSearchDigits } from '@/domain/phone';
import { useShop } from '@/hooks/use-shop';

import { ContactFields } from './contact-fields';
import { customerSchema, EMPTY_CUSTOMER_VALUES } from './customer-schema';
import { useCreateCustomer } from './use-create-customer';

interface NewCustomerSheetProps {
  /** Becomes the initial phone when it consists of digits, and the initial name otherwise. */
  search: string;
  onSaved: (customerId: string) => void;
  onClose: () => void;
}

export function NewCustomerSheet({ search, onSaved, onClose }: NewCustomerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const searchValues = toPhoneSearchDigits(search) === null ? { name: search } : { phone: maskPhone(search) };
  const form = useForm({
    resolver: yupResolver(customerSchema),
    defaultValues: { ...EMPTY_CUSTOMER_VALUES, ...searchValues },
  });
  const createCustomer = useCreateCustomer((customer) => onSaved(customer.id));
  return (
    <Sheet title={t('add', terms)} hasUnsavedInput={form.formState.isDirty} onClose={onClose}>
      <ContactFields form={form} />
      <Button size="large" label={t('form.save', terms)} onPress={form.handleSubmit(createCustomer)} />
    </Sheet>
  );
}
