import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryDateField } from '@/components/forms/entry-date-field';
import { FormDateField, FormTextField } from '@/components/forms/form-fields';
import { SupplierField } from '@/components/payables/supplier-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

import type { ExpenseValues } from './expense-schema';

interface ExpenseDetailsSheetProps {
  control: Control<ExpenseValues>;
  onSave: () => void;
  onClose: () => void;
}

export function ExpenseDetailsSheet({ control, onSave, onClose }: ExpenseDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const isOnCredit = useWatch({ control, name: 'method' }) === 'credit';
  return (
    <Sheet title={t(isOnCredit ? 'creditDetails' : 'details')} onClose={onClose}>
      {isOnCredit && <SupplierField control={control} name="supplierName" />}
      {isOnCredit && <FormDateField control={control} name="dueDate" label={t('dueDate')} />}
      <FormTextField control={control} name="note" label={t('common:fields.note')} isOptional />
      <FormTextField control={control} name="reference" label={t('common:fields.reference')} isOptional />
      <EntryDateField control={control} name="date" />
      <Button size="large" label={t('save')} onPress={onSave} />
    </Sheet>
  );
}
