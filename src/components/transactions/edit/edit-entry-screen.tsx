import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getAmountError } from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { editEntry } from '@/db/repositories/entry-corrections';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { isCreditExpense } from '@/db/repositories/expense-payable';
import { showErrorToast, showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';

import { EntryLoader } from '../details/entry-loader';
import { ItemizedAmountFields, PartAmountFields } from './amount-fields';
import { DetailFields } from './detail-fields';
import {
  computeItemizedRemainder,
  entrySchema,
  type EntryValues,
  hasItems,
  isCustomerRequired,
  toEntryCorrection,
  toEntryValues,
} from './entry-form';

function EditEntryPage({ initialDetails }: { initialDetails: EntryDetails }): ReactNode {
  const { t } = useTranslation('transactions');
  // The form's layout must keep matching its values when another device changes the entry meanwhile.
  const [details] = useState(initialDetails);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: yupResolver(entrySchema),
    defaultValues: toEntryValues(details),
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const saveCorrection = useLocalMutation(editEntry, () => {
    markSaved();
    goBack();
    showToast(t('edit.saved'));
  });

  function findRemainderError(values: EntryValues): string | undefined {
    if (!hasItems(details)) return undefined;
    const remainder = computeItemizedRemainder(values);
    return remainder > 0 ? getAmountError(remainder) : t('edit.nothingLeft');
  }

  function submitValues(values: EntryValues): void {
    const remainderError = findRemainderError(values);
    if (remainderError) return showErrorToast(remainderError);
    if (values.customerId === null && isCustomerRequired(details, values.method)) {
      setError('customerId', { message: t('edit.customerRequired') });
      return showErrorToast(t('edit.invalid'));
    }
    saveCorrection(toEntryCorrection(details, values));
  }

  const submitForm = handleSubmit(submitValues, () => showErrorToast(t('edit.invalid')));
  const AmountFields = hasItems(details) ? ItemizedAmountFields : PartAmountFields;
  return (
    <Page
      title={t('edit.title')}
      footer={<Button size="large" label={t('edit.save')} onPress={submitForm} />}
    >
      {details.parts.length > 1 && <Notice message={t('edit.splitHint')} />}
      {isCreditExpense(details.entry) && <Notice message={t('edit.creditExpenseHint')} />}
      <AmountFields control={control} details={details} />
      <DetailFields control={control} details={details} />
    </Page>
  );
}

function VoidedEntryPage(): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  return (
    <Page title={t('edit.title')}>
      <EmptyState
        icon="ban"
        tone="neutral"
        title={t('edit.voidedTitle')}
        action={{ label: t('common:actions.close'), onPress: goBack }}
      />
    </Page>
  );
}

export function EditEntryScreen(): ReactNode {
  return (
    <EntryLoader>
      {(details) => (details.entry.voided ? <VoidedEntryPage /> : <EditEntryPage initialDetails={details} />)}
    </EntryLoader>
  );
}
