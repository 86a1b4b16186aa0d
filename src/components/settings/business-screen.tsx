import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { BusinessTypePicker } from '@/components/auth/business-type-picker';
import { FormAmountField, FormPhoneField, FormTextField } from '@/components/forms/form-fields';
import { maskAmount } from '@/components/forms/masks';
import {
  createOptionalTextRule,
  createRequiredTextRule,
  optionalAmountRule,
  optionalPhoneRule,
} from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { BUSINESS_TYPES } from '@/constants/business-types';
import { updateBusinessDetails } from '@/db/repositories/shop';
import { MAX_LENGTH } from '@/domain/limits';
import { formatAmountInput, parseAmount } from '@/domain/money';
import { formatPhone, parseBhutanPhone } from '@/domain/phone';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { SectionNote } from './section-note';

const schema = object({
  name: createRequiredTextRule(MAX_LENGTH.name),
  phone: optionalPhoneRule,
  address: createOptionalTextRule(MAX_LENGTH.note),
  openingCash: optionalAmountRule,
  type: string().oneOf(BUSINESS_TYPES).defined(),
});

export function BusinessScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { business, settings } = useShop();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: business.name,
      phone: formatPhone(settings.phone ?? ''),
      address: settings.address ?? '',
      openingCash: maskAmount(formatAmountInput(business.openingCash)),
      type: business.type,
    },
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const saveDetails = useLocalMutation(updateBusinessDetails, () => {
    markSaved();
    goBack();
    showToast(t('saved'));
  });
  const submitForm = handleSubmit(({ phone, address, openingCash, ...values }) =>
    saveDetails({
      ...values,
      phone: parseBhutanPhone(phone),
      address: address || null,
      openingCash: parseAmount(openingCash) ?? 0,
    }),
  );

  return (
    <Page
      title={t('pages.business')}
      footer={<Button size="large" label={t('common:actions.save')} onPress={submitForm} />}
    >
      <Card gap="lg">
        <FormTextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
        <FormPhoneField control={control} name="phone" label={t('fields.phone')} isOptional />
        <FormTextField
          control={control}
          name="address"
          label={t('fields.address')}
          hint={t('business.contactHint')}
          isOptional
        />
        <FormAmountField
          control={control}
          name="openingCash"
          label={t('fields.openingCash')}
          hint={t('business.openingCashHint')}
        />
      </Card>
      <Section title={t('fields.type')}>
        <BusinessTypePicker value={typeField.value} onChange={typeField.onChange} />
        <SectionNote message={t('business.typeHint')} />
      </Section>
    </Page>
  );
}
