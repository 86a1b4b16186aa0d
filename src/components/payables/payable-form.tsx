import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormAmountField, FormDateField, FormTextField } from '@/components/forms/form-fields';
import { formatOptionalAmount } from '@/components/forms/optional-amount';
import { amountRule, createOptionalTextRule, createRequiredTextRule } from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import type { WriteContext } from '@/db/context';
import type { PayableFields } from '@/db/repositories/payables';
import { addToDate } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { formatAmount, parseAmount } from '@/domain/money';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import { SupplierField } from './supplier-field';

const DUE_DAY_COUNTS = [0, 7, 14, 30];

const schema = object({
  supplierName: createRequiredTextRule(MAX_LENGTH.name),
  amount: amountRule,
  dueDate: string().defined(),
  note: createOptionalTextRule(MAX_LENGTH.note),
});

interface PayableFormProps {
  title: string;
  /** An `amount` of 0 starts the field empty. */
  initialFields: PayableFields;
  paidAmount?: number;
  header?: ReactNode;
  write: (context: WriteContext, fields: PayableFields) => unknown;
}

export function PayableForm({
  title,
  initialFields,
  paidAmount = 0,
  header,
  write,
}: PayableFormProps): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const { today } = useShop();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      supplierName: initialFields.supplierName,
      amount: formatOptionalAmount(initialFields.amount),
      dueDate: initialFields.dueDate,
      note: initialFields.note ?? '',
    },
  });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const dueDateOptions = DUE_DAY_COUNTS.map((count) => ({
    value: addToDate(today, count),
    label: t('form.dueInDays', { count }),
  }));
  const markSaved = useDiscardGuard(formState.isDirty);

  const savePayable = useLocalMutation(write, () => {
    markSaved();
    goBack();
    showToast(t('form.saved'));
  });

  const submitForm = handleSubmit((values) => {
    const amount = parseAmount(values.amount) ?? 0;
    if (amount < paidAmount)
      setError('amount', { message: t('form.belowPaid', { amount: formatAmount(paidAmount) }) });
    else savePayable({ ...values, amount, note: values.note || null });
  });

  return (
    <Page title={title} footer={<Button size="large" label={t('form.save')} onPress={submitForm} />}>
      {header}
      <SupplierField control={control} name="supplierName" />
      <FormAmountField control={control} name="amount" label={t('common:fields.amount')} />
      <Column gap="xs">
        <FormDateField control={control} name="dueDate" label={t('fields.dueDate')} />
        <ChipGroup
          label={t('form.dueIn')}
          options={dueDateOptions}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
      </Column>
      <FormTextField control={control} name="note" label={t('common:fields.note')} isOptional />
    </Page>
  );
}
