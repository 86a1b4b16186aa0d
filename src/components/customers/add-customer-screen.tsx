import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useShop } from '@/hooks/use-shop';

import { ContactFields } from './contact-fields';
import { CreditFields } from './credit-fields';
import { customerSchema, EMPTY_CUSTOMER_VALUES } from './customer-schema';
import { useCreateCustomer } from './use-create-customer';

export function AddCustomerScreen(): ReactNode {
  const { t } = useTranslation('customers');
  const { terms, isOwner } = useShop();
  const form = useForm({ resolver: yupResolver(customerSchema), defaultValues: EMPTY_CUSTOMER_VALUES });
  const [savedNames, setSavedNames] = useState<string[]>([]);
  const savedCount = savedNames.length;
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const saveAndOpenLedger = useCreateCustomer(({ id }) => {
    markSaved();
    router.replace(`/customers/${id}`);
  });
  const saveAndResetForm = useCreateCustomer(({ name }) => {
    form.reset();
    setSavedNames([...savedNames, name]);
  });

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        size="large"
        grow
        variant="outline"
        label={t('form.saveAndAdd')}
        onPress={form.handleSubmit(saveAndResetForm)}
      />
      <Button
        size="large"
        grow
        label={t('form.save', terms)}
        onPress={form.handleSubmit(saveAndOpenLedger)}
      />
    </Row>
  );

  // The key scrolls back to the top for the next customer. A toast would be hidden behind the keyboard.
  return (
    <Page
      key={savedCount}
      title={t('add', terms)}
      caption={savedCount > 0 ? t('form.savedCount', { count: savedCount, name: savedNames.at(-1) }) : null}
      footer={footer}
    >
      <ContactFields form={form} autoFocus={savedCount > 0} />
      {isOwner && <CreditFields control={form.control} />}
    </Page>
  );
}
