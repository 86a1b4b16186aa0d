import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { Card, Section } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/open-debts';

import type { CustomerValues } from './customer-schema';

/** The fields that only the owner may set. */
export function CreditFields({ control }: { control: Control<CustomerValues> }): ReactNode {
  const { t } = useTranslation('customers');
  const { field: isOpeningAdvance } = useController({ control, name: 'isOpeningAdvance' });
  const hasOpeningAmount = useWatch({ control, name: 'openingAmount' }) !== '';
  return (
    <Section title={t('form.credit')}>
      <Card gap="lg">
        <FormAmountField
          control={control}
          name="openingAmount"
          label={t('ledger.opening')}
          hint={t('form.openingHint')}
          isOptional
        />
        {hasOpeningAmount && (
          <SegmentedControl
            label={t('form.openingDirection')}
            options={[
              { value: false, label: t('ledger.balance.owes') },
              { value: true, label: t('ledger.balance.advance') },
            ]}
            value={isOpeningAdvance.value}
            onChange={isOpeningAdvance.onChange}
          />
        )}
        <FormAmountField
          control={control}
          name="creditLimit"
          label={t('form.limit')}
          placeholder={t('form.noLimit')}
          hint={t('form.limitHint')}
          isOptional
        />
        <FormTextField
          control={control}
          name="paymentTermDays"
          label={t('form.terms')}
          placeholder={String(DEFAULT_PAYMENT_TERM_DAYS)}
          hint={t('form.termsHint')}
          inputMode="numeric"
          isOptional
        />
      </Card>
    </Section>
  );
}
