import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { expenseSchema } from '@/components/expenses/expense-schema';
import { FormDateField, FormTextField } from '@/components/forms/form-fields';
import { useShop } from '@/hooks/use-shop';

export const repaymentDetailsSchema = expenseSchema.pick(['note', 'reference', 'date']);

export type RepaymentDetails = InferType<typeof repaymentDetailsSchema>;

export function RepaymentDetailFields({ control }: { control: Control<RepaymentDetails> }): ReactNode {
  const { t } = useTranslation();
  const { isOwner, today } = useShop();
  return (
    <>
      <FormTextField control={control} name="note" label={t('fields.note')} isOptional />
      <FormTextField control={control} name="reference" label={t('fields.reference')} isOptional />
      {isOwner && (
        <FormDateField
          control={control}
          name="date"
          label={t('fields.date')}
          placeholder={t('dates.today')}
          maximumDate={today}
        />
      )}
    </>
  );
}
