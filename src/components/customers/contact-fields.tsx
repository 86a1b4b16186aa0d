import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '@/components/forms/form-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { formatPhone, parseBhutanPhone } from '@/domain/phone';
import { useServices } from '@/hooks/use-runtime';

import type { CustomerValues } from './customer-schema';

interface ContactFieldsProps {
  form: UseFormReturn<CustomerValues>;
  autoFocus?: boolean;
}

/** The fields that every member may fill in, by hand or from the phone's contacts. */
export function ContactFields({ form, autoFocus }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { pickers, sharing } = useServices();
  const { control, setValue } = form;

  async function importContact(): Promise<'imported' | 'cancelled' | 'denied' | 'noBhutanPhone'> {
    const contact = await pickers.pickContact();
    if (contact.outcome !== 'picked') return contact.outcome;
    const [phoneE164] = compact(contact.phones.map(parseBhutanPhone));
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('name', contact.name, options);
    setValue('phone', phoneE164 ? formatPhone(phoneE164) : '', options);
    return phoneE164 ? 'imported' : 'noBhutanPhone';
  }

  const { mutate, data: outcome, error } = useMutation({ mutationFn: importContact });
  return (
    <>
      <Button variant="secondary" icon="person-circle-outline" label={t('contacts.pick')} onPress={mutate} />
      <ErrorNotice error={error} />
      {(outcome === 'denied' || outcome === 'noBhutanPhone') && (
        <Notice tone="warning" message={t(`contacts.${outcome}`)} />
      )}
      {outcome === 'denied' && (
        <Button variant="outline" label={t('contacts.openSettings')} onPress={sharing.openAppSettings} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormPhoneField control={control} name="phone" label={t('form.phone')} isOptional />
      <FormTextField
        control={control}
        name="note"
        label={t('common:fields.note')}
        placeholder={t('form.notePlaceholder')}
        isOptional
      />
    </>
  );
}
