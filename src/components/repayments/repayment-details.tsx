import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { expenseSchema } from '@/components/expenses/expense-schema';
import { EntryDateField } from '@/components/forms/entry-date-field';
import { FormTextField } from '@/components/forms/form-fields';

export const repaymentDetailsSchema = expenseSchema.pick(['note', 'reference', 'date']);

export type RepaymentDetails = InferType<typeof repaymentDetailsSchema>;

export function RepaymentDetailFields({ control }: { control: Control<RepaymentDetails> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="note" label={t('fields.note')} isOptional />
      <FormTextField control={control} name="reference" label={t('fields.reference')} isOptional />
      <EntryDateField control={control} name="date" />
    </>
  );
}
